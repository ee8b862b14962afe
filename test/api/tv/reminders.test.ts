import { checkDecoderNow, dayFromToday, renewDecoder, savedDecoder } from '../../support/decoders.ts';
import { sql } from '../../support/sql.ts';
import { vendor } from '../../support/stack.ts';
import { rolledBack } from '../../support/transactions.ts';
import { ask, atOnce, auditedCustomer } from '../audited.ts';

const remindersOf = async (customer) => (await ask(customer, 'notices')).rows.filter(({ kind }) => kind === 'decoder');
const nextCheckOf = async ({ id }) =>
  (await sql('select next_check_at from decoders where id = $1', [id]))[0].next_check_at;
const morningIn = (days) => new Date(`${dayFromToday(days)}T09:00+01:00`);

async function ownerOfDecoder(options) {
  const customer = await auditedCustomer();
  return { customer, decoder: await savedDecoder(customer, options) };
}

it('sends one notice for each due date, however often and however many at once it checks', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 1, nickname: 'Mum' });
  const answer = { outcome: 'found', details: { dueDate: decoder.dueDate } };
  await atOnce(4, () => sql('select record_decoder_check($1, $2)', [decoder.id, answer]));
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toMatchObject([
    {
      subjectId: decoder.id,
      title: expect.stringMatching(/^Mum is due on \d+ \w{3}$/),
      body: `Renew Jolli for ${decoder.number} to keep watching.`,
    },
  ]);

  await vendor().changeDecoder('gotv', decoder.number, { dueDate: dayFromToday(3) });
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toHaveLength(2);
});

it('asks the vendor first, and stays quiet about a decoder that was paid for elsewhere', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 3 });
  await vendor().changeDecoder('gotv', decoder.number, { dueDate: dayFromToday(33) });
  await checkDecoderNow(decoder);

  expect(await remindersOf(customer)).toEqual([]);
  expect((await customer.home()).decoders).toMatchObject([{ dueDate: dayFromToday(33) }]);
  expect(await nextCheckOf(decoder)).toEqual(morningIn(30));
});

it('neither asks nor reminds while reminders are off', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 2 });
  await ask(customer, 'edit_decoder', { p_id: decoder.id, p_reminders: false });
  expect(await nextCheckOf(decoder)).toBeNull();
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toEqual([]);

  await ask(customer, 'edit_decoder', { p_id: decoder.id, p_reminders: true });
  expect(await nextCheckOf(decoder)).not.toBeNull();
});

it('reminds no one who has asked to delete their account', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 2 });
  await sql(`update users set status = 'deletion_requested' where id = $1`, [customer.id]);
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toEqual([]);
});

it('waits for a provider that is down until the eve of the due date, then says how old the date is', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 3 });
  await vendor().scriptVerify(decoder.number, { down: true });
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toEqual([]);
  expect((await customer.home()).decoders).toEqual([decoder]);

  await sql(`update decoders set due_date = due_date - 2, checked_at = now() - interval '2 days' where id = $1`, [
    decoder.id,
  ]);
  await checkDecoderNow(decoder);
  expect(await remindersOf(customer)).toMatchObject([
    { body: expect.stringContaining('We last checked with GOtv on') },
  ]);
});

it.each([
  ['3 days before it is due', 4, 1, 0],
  ['daily while it is due', 3, 1, 1],
  ['daily for a week after that', -7, 1, 1],
  ['weekly once it has lapsed', -8, 7, 0],
])('asks about a decoder %s', async (_, dueInDays, nextInDays, reminders) => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays });
  await checkDecoderNow(decoder);
  expect(await nextCheckOf(decoder)).toEqual(morningIn(nextInDays));
  expect(await remindersOf(customer)).toHaveLength(reminders);
});

it('asks a minute after a payment, even with reminders off', async () => {
  const { customer, decoder } = await ownerOfDecoder({ dueInDays: 2 });
  await ask(customer, 'edit_decoder', { p_id: decoder.id, p_reminders: false });
  const { settledAt } = await renewDecoder(customer, decoder);
  expect(Math.round(((await nextCheckOf(decoder)) - Date.parse(settledAt)) / 60_000)).toBe(1);
});

it.each([
  ['2027-01-07T03:00+01', '2027-01-07T09:00+01'],
  ['2027-01-07T19:59+01', '2027-01-07T19:59+01'],
  ['2027-01-07T20:00+01', '2027-01-08T09:00+01'],
])('sends a reminder that falls due at %s at %s', async (due, sent) => {
  expect(await sql('select private.in_waking_hours($1) = $2 as agrees', [due, sent])).toEqual([{ agrees: true }]);
});

it('hands a decoder to one batch, and books it again in case that batch dies', async () => {
  const { decoder } = await ownerOfDecoder({ dueInDays: 2 });
  await rolledBack(async (query) => {
    const claim = async () => (await query('select claim_decoders_to_check(1000) as claimed'))[0].claimed;
    const claimed = { id: decoder.id, provider: 'gotv', number: decoder.number };
    await query('update decoders set next_check_at = now() where id = $1', [decoder.id]);
    expect(await claim()).toContainEqual(claimed);
    expect(await claim()).not.toContainEqual(claimed);

    await query(`update decoders set next_check_at = next_check_at - interval '10 minutes' where id = $1`, [
      decoder.id,
    ]);
    expect(await claim()).toContainEqual(claimed);
  });
});
