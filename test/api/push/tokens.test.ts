import { newCustomer, signInCustomer } from '../../support/customer.ts';
import { buySample } from '../../support/purchases.ts';
import { pushAbout, pushTokensOf } from '../../support/pushes.ts';
import { sessionIdOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { ask, auditedCustomer } from '../audited.ts';

async function register(customer, value = crypto.randomUUID(), platform = 'android') {
  expect(await ask(customer, 'register_push_token', { p_platform: platform, p_token: value })).toEqual({});
  return { platform, value };
}

async function tokensReached(customer) {
  return (await pushAbout(customer, await buySample(customer, 'airtime'))).tokens;
}

it('reaches each signed-in phone at its latest token', async () => {
  const customer = await auditedCustomer();
  await register(customer);
  const renewed = await register(customer);
  await register(customer, renewed.value);
  const second = await register(await signInCustomer(customer), undefined, 'ios');
  expect(await tokensReached(customer)).toEqual([second, renewed]);
});

it('reaches only the five newest phones', async () => {
  const customer = await auditedCustomer();
  const tokens = [];
  while (tokens.length < 6) tokens.unshift(await register(await signInCustomer(customer)));
  expect(await tokensReached(customer)).toEqual(tokens.slice(0, 5));
});

it('gives a token to one user at a time', async () => {
  const [first, second] = await Promise.all([auditedCustomer(), auditedCustomer()]);
  const token = await register(first);
  await register(second, token.value);
  expect([await tokensReached(first), await tokensReached(second)]).toEqual([[], [token]]);
});

it.each([
  ['signs out', (phone) => phone.client.auth.signOut({ scope: 'local' })],
  ['is signed out from another', (_, owner) => owner.client.auth.signOut({ scope: 'others' })],
  [
    'runs out of time',
    async (phone) => sql('update auth.sessions set not_after = now() where id = $1', [await sessionIdOf(phone)]),
  ],
])('no longer reaches a phone that %s', async (_, end) => {
  const customer = await auditedCustomer();
  const phone = await signInCustomer(customer);
  await register(phone);
  await end(phone, customer);
  expect(await tokensReached(customer)).toEqual([]);
});

it('removes the tokens with the account', async () => {
  const customer = await newCustomer();
  await register(customer);
  await sql('select private.remove_account(u) from users u where id = $1', [customer.id]);
  expect(await pushTokensOf(customer)).toEqual([]);
});

it('refuses what is no token, and keeps the one that it had', async () => {
  const customer = await newCustomer();
  const { value } = await register(customer);
  const flawed = [{ p_platform: 'web' }, ...['', 'a b', 'a'.repeat(1025), null].map((p_token) => ({ p_token }))];
  for (const flaw of flawed) {
    const answer = await ask(customer, 'register_push_token', { p_platform: 'ios', p_token: 'abc', ...flaw });
    expect(answer).toEqual({ error: { code: 'invalid_request' } });
  }
  expect(await pushTokensOf(customer)).toEqual([value]);
});

it('gives a phone with no token its newest unread notices, three at most', async () => {
  const customer = await auditedCustomer();
  const ids = [];
  while (ids.length < 5) ids.unshift((await buySample(customer, 'airtime')).id);
  const newest = (most) => ask(customer, 'newest_unread_notices', { p_most: most });
  const [latest, ...others] = await newest(1);
  await ask(customer, 'read_notices', { p_id: latest.id });

  expect([latest.subjectId, others, await newest(-1)]).toEqual([ids[0], [], []]);
  expect((await newest(99)).map(({ subjectId }) => subjectId)).toEqual(ids.slice(1, 4));
});
