import { parseNewPin, pinDigestSchema } from '@shikena/domain/pin';
import { hashSync } from 'bcryptjs';
import { readAs, refusedFor } from './generated.ts';

it.each([
  ['0472', readAs('0472')],
  ...['', '258', '25801', '25 8', '25a8', '-258'].map((pin) => [pin, refusedFor('4 digits')]),
  ['0000', refusedFor('equal digits')],
  ...['0123', '1234', '7890', '4321'].map((pin) => [pin, refusedFor('in a row')]),
])('accepts or refuses the new PIN %j', (pin, expected) => {
  expect(parseNewPin(pin)).toEqual(expected);
});

it('refuses only 26 of the 10,000 PINs', () => {
  const everyPin = Array.from({ length: 10_000 }, (_, pin) => String(pin).padStart(4, '0'));

  expect(everyPin.filter((pin) => !parseNewPin(pin).ok)).toHaveLength(26);
});

it('takes for a digest only a whole bcrypt hash at cost 4', () => {
  const digest = hashSync('2580', 4);
  const offered = [digest, '2580', hashSync('2580', 5), digest.slice(0, -1), `${digest}\n`];

  expect(offered.filter((text) => pinDigestSchema.safeParse(text).success)).toEqual([digest]);
});
