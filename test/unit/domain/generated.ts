import fc from 'fast-check';

const NOISE = [
  ' ',
  '-',
  '\u00a0',
  '\u2011',
  '\u2013',
  '\u200b',
  '\u200e',
  '\u202a',
  '\u202c',
  '\u202d',
  '\u2066',
  '\ufeff',
];

/** The same 300 cases on every run. */
export function forAll<Value>(values: fc.Arbitrary<Value>, check: (value: Value) => void): void {
  fc.assert(fc.property(values, check), { seed: 234, numRuns: 300 });
}

export function digits(minLength: number, maxLength: number = minLength): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength, size: 'max' });
}

/** Each text beside a copy that has spaces, dashes and invisible marks anywhere in it. */
export function withNoise(texts: fc.Arbitrary<string>): fc.Arbitrary<[clean: string, noisy: string]> {
  return fc
    .tuple(texts, fc.array(fc.tuple(fc.nat(30), fc.constantFrom(...NOISE))))
    .map(([text, marks]) => [
      text,
      marks.reduce((noisy, [at, mark]) => noisy.slice(0, at) + mark + noisy.slice(at), text),
    ]);
}

export const readAs = (value: unknown): object => ({ ok: true, value });
export const refusedFor = (cause: string): object => ({ ok: false, message: expect.stringContaining(cause) });
