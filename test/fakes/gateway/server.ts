import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import {
  accountRequestSchema,
  checkoutRequestSchema,
  GATEWAY_PATHS,
} from '../../../supabase/functions/_shared/partners/gatewayContract.ts';
import { contractBody } from '../contractBody.ts';
import { loopbackUrl, serveOnLoopback, type LoopbackServer, type NodeEnv } from '../loopbackServer.ts';
import { controlRoutes } from '../remoteControl.ts';
import { WIRE_FAULTS } from '../wireFaults.ts';
import { openAccounts, type Accounts } from './accounts.ts';
import { bankPageRoutes } from './bankPage.ts';
import { checkoutPageRoutes, checkoutPath } from './checkoutPage.ts';
import type { CustomerScript, GatewayCommands } from './control.ts';
import { openPayments, type Payments } from './payments.ts';
import { Timers } from './timers.ts';
import { GATEWAY_WEBHOOK_SECRET, openWebhooks, type WebhookOptions } from './webhooks.ts';

export type GatewayFakeOptions = WebhookOptions & { port?: number };
export type GatewayFake = LoopbackServer & {
  settings: { GATEWAY_URL: string; GATEWAY_KEY: string; GATEWAY_WEBHOOK_SECRET: string };
};

const GATEWAY_KEY = 'gateway-fake-key';

export async function startGatewayFake(options: GatewayFakeOptions): Promise<GatewayFake> {
  const timers = new Timers();
  const webhooks = openWebhooks(options, timers);
  const payments = openPayments(webhooks, options.stateFile);
  const accounts = openAccounts(webhooks, timers, options.stateFile);
  const scripts = new Map<string, CustomerScript>();

  const commands: GatewayCommands = {
    pay: payments.pay,
    transfer: payments.transfer,
    sendRaw: webhooks.send,
    resendUnanswered: webhooks.resendUnanswered,
    script(email, script) {
      scripts.set(email, script);
    },
    finishIssuing: accounts.finishIssuing,
    payments: () => Object.fromEntries(payments.made.all().map((payment) => [payment.reference, payment])),
    identities: accounts.identities,
  };

  const app = new Hono<NodeEnv>()
    .route('/', controlRoutes(commands))
    .route('/', checkoutPageRoutes(payments))
    .route('/', bankPageRoutes(payments, accounts))
    .route('/', contractRoutes(payments, accounts, scripts));
  const { url, close } = await serveOnLoopback(app, options.port);
  return {
    url,
    settings: { GATEWAY_URL: url, GATEWAY_KEY, GATEWAY_WEBHOOK_SECRET },
    close() {
      timers.stop();
      return close();
    },
  };
}

function contractRoutes(payments: Payments, accounts: Accounts, scripts: Map<string, CustomerScript>): Hono<NodeEnv> {
  return new Hono<NodeEnv>()
    .use(bearerAuth({ token: GATEWAY_KEY }))
    .post(GATEWAY_PATHS.checkouts, async ({ req, env }) => {
      const checkout = await contractBody(req, checkoutRequestSchema);
      payments.checkouts.save(checkout.reference, checkout);
      const start = scripts.get(checkout.email)?.start;
      if (start === 'webhook_first') await payments.pay(checkout.reference);
      else if (start) return WIRE_FAULTS[start](env);
      // Not the request's own host: a function in Docker calls us by a name that no browser knows.
      return Response.json({
        checkoutUrl: loopbackUrl(env.incoming.socket.address()) + checkoutPath(checkout.reference),
      });
    })
    .post(GATEWAY_PATHS.accounts, async ({ req, env }) => {
      const request = await contractBody(req, accountRequestSchema);
      const { account, accountFault } = scripts.get(request.customer.email) ?? {};
      return accountFault ? WIRE_FAULTS[accountFault](env) : Response.json(accounts.request(request, account));
    });
}
