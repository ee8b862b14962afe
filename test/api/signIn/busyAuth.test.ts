import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { serveOnLoopback } from '../../fakes/loopbackServer.ts';
import { newCustomer } from '../../support/customer.ts';
import { sessionIdOf } from '../../support/session.ts';
import { sql } from '../../support/sql.ts';
import { runningStack } from '../../support/stack.ts';

const CHECK =
  'run --allow-env --allow-sys --allow-net=127.0.0.1 --config supabase/functions/deno.json test/api/signIn/checkFromDeno.ts';

it.each([
  [429, 'too_many_requests'],
  [500, 'unexplained'],
])('the password check takes a %i from Auth for neither right nor wrong', async (status, outcome) => {
  const { url, secretKey } = runningStack();
  const customer = await newCustomer();
  const askedFor = [];
  const withBusyAuth = await serveOnLoopback(
    new Hono()
      .post('/auth/*', (context) => {
        askedFor.push(context.req.header('sb-forwarded-for'));
        return context.json({ msg: 'Not now' }, status);
      })
      .post('/rest/*', ({ req }) => proxy(url + req.path, req.raw)),
  );
  const env = {
    ...process.env,
    SUPABASE_URL: withBusyAuth.url,
    SUPABASE_SECRET_KEYS: JSON.stringify({ default: secretKey }),
    DENO_NO_UPDATE_CHECK: '1',
  };

  const { stdout } = await promisify(execFile)('deno', [...CHECK.split(' '), await sessionIdOf(customer)], {
    env,
  }).finally(withBusyAuth.close);

  expect(stdout.trim()).toBe(outcome);
  expect(askedFor).toEqual(['203.0.113.9']);
  expect(await sql('select from private.password_tries where user_id = $1', [customer.id])).toEqual([]);
});
