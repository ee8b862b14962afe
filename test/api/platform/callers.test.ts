import { readFileSync } from 'node:fs';
import { parse } from 'smol-toml';
import { decoderNumber } from '../../fakes/vendor/specialNumbers.ts';
import { signInCustomer } from '../../support/customer.ts';
import { SAMPLE_PURCHASES } from '../../support/purchases.ts';
import { accessTokenOf, sessionIdOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { runningStack } from '../../support/stack.ts';
import { publicFunctions, readableTables } from '../access/openings.ts';
import { auditedCustomer, balanceOf, OPENING_KOBO, refusedWith } from '../audited.ts';
import { bearing, FUNCTION_NAMES, rawRequest, scheduledFunctionNames } from './requests.ts';

const SIGNED_BY_A_PARTNER = ['funding-webhook'];

const encoded = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');

async function signedOutToken(customer) {
  const otherPhone = await signInCustomer(customer);
  const token = await accessTokenOf(otherPhone);
  await otherPhone.client.auth.signOut({ scope: 'local' });
  return token;
}

it('answers a missing or made-up token with signed_out, in every function for people', async () => {
  const customer = await auditedCustomer({ balanceKobo: 0 });
  const [header, claims, signature] = (await accessTokenOf(customer)).split('.');
  const altered = (exp, session_id) => `${header}.${encoded({ role: 'authenticated', session_id, exp })}.${signature}`;
  const tokens = [
    runningStack().publishableKey,
    'made-up',
    'a.b.c',
    `${encoded({ alg: 'none' })}.${claims}.`,
    altered(2 ** 32, await sessionIdOf(customer)),
    altered(1, await sessionIdOf(customer)),
  ];
  const notForPeople = [...SIGNED_BY_A_PARTNER, ...(await scheduledFunctionNames())];

  for (const name of FUNCTION_NAMES.filter((name) => !notForPeople.includes(name))) {
    for (const request of [{}, ...tokens.map(bearing)]) {
      expect([name, request, await rawRequest(`/functions/v1/${name}`, request)]).toMatchObject([
        name,
        request,
        refusedWith('signed_out'),
      ]);
    }
  }
});

describe('a genuine token that has been signed out', () => {
  it("is refused by the functions, while the customer's other phone carries on", async () => {
    const customer = await auditedCustomer();
    const token = await signedOutToken(customer);
    const pinDigest = customer.pinDigest();
    const bodies = {
      'create-order': { ...SAMPLE_PURCHASES.airtime(), idempotencyKey: crypto.randomUUID(), pinDigest },
      'set-pin': { pinDigest },
      'start-funding': { amountKobo: 500_00 },
      'transfer-account': {},
      'verify-number': { category: 'tv', provider: 'dstv', number: decoderNumber() },
    };

    for (const [name, body] of Object.entries(bodies)) {
      const reply = await rawRequest(`/functions/v1/${name}`, { ...bearing(token), body: JSON.stringify(body) });
      expect([name, reply]).toMatchObject([name, refusedWith('signed_out')]);
    }
    expect(await balanceOf(customer)).toBe(OPENING_KOBO);
  });

  it('is refused by every database function, even where there is nothing to show', async () => {
    const token = await signedOutToken(await auditedCustomer({ balanceKobo: 0 }));

    for (const { name, args } of (await publicFunctions(sql)).filter(({ forCustomers }) => forCustomers)) {
      const { body } = await rawRequest(`/rest/v1/rpc/${name}`, { ...bearing(token), body: JSON.stringify(args) });
      expect([name, body.message]).toEqual([name, 'signed_out']);
    }
  });

  it('reads no row of any table, and never sees an empty wallet', async () => {
    const request = { ...bearing(await signedOutToken(await auditedCustomer())), method: 'GET', body: null };

    expect((await rawRequest('/rest/v1/wallets', request)).body.message).toBe('signed_out');
    for (const [table, columns] of readableTables()) {
      const { body } = await rawRequest(`/rest/v1/${table}?select=${columns}`, request);
      expect([table, body[0]]).toEqual([table, undefined]);
    }
  });
});

it('runs a scheduled function only for the schedule secret', async () => {
  const { scheduleSecret } = runningStack();
  const token = await accessTokenOf(await auditedCustomer({ balanceKobo: 0 }));
  const wrongSecrets = ['', scheduleSecret.slice(1), `${scheduleSecret}0`];
  const requests = [
    {},
    bearing(token),
    ...wrongSecrets.map((secret) => ({ headers: { 'x-schedule-secret': secret } })),
  ];

  for (const name of await scheduledFunctionNames()) {
    const replies = await Promise.all(requests.map((request) => rawRequest(`/functions/v1/${name}`, request)));
    expect([name, ...replies]).toMatchObject([name, ...requests.map(() => refusedWith('forbidden'))]);
  }
});

it('re-queries every 2 minutes, and syncs the catalogue every hour', async () => {
  expect(await sql('table private.scheduled_functions')).toEqual(
    expect.arrayContaining([
      { name: 'requery-orders', every_minutes: 2 },
      { name: 'sync-catalogue', every_minutes: 60 },
    ]),
  );
});

it("deploys every function with our imports, and without the platform's own token check", () => {
  const settings = { verify_jwt: false, import_map: './functions/deno.json' };

  expect(parse(readFileSync('supabase/config.toml', 'utf8')).functions).toMatchObject(
    Object.fromEntries(FUNCTION_NAMES.map((name) => [name, settings])),
  );
});
