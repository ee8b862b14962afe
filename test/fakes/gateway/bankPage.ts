import { parseAccountNumber } from '@shikena/domain/accountNumber';
import { formatNaira, parseNaira } from '@shikena/domain/money';
import { parsedBy } from '@shikena/domain/parsed';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod/v3';
import type { NodeEnv } from '../loopbackServer.ts';
import type { Accounts, ReadyAccount } from './accounts.ts';
import { closingPage, pageFrame, type Markup } from './pageFrame.ts';
import type { Payments } from './payments.ts';

const transferFormSchema = z.object({
  accountNumber: parsedBy(parseAccountNumber),
  amount: parsedBy(parseNaira).refine((kobo) => kobo > 0, 'Enter an amount above zero.'),
});

type FieldName = keyof typeof transferFormSchema.shape;
type Attempt = { typed: Record<string, unknown>; problems: Partial<Record<FieldName, string[]>> };

/** Stands for the customer's own bank app. Like one, it sends to any account, known to us or not. */
export function bankPageRoutes(payments: Payments, accounts: Accounts): Hono<NodeEnv> {
  return new Hono<NodeEnv>()
    .get('/', (context) => context.html(transferForm(accounts.ready(), { typed: {}, problems: {} })))
    .post('/', async (context) => {
      const typed = await context.req.parseBody();
      const form = transferFormSchema.safeParse(typed);
      if (!form.success) {
        return context.html(transferForm(accounts.ready(), { typed, problems: form.error.flatten().fieldErrors }), 400);
      }
      const { accountNumber, amount } = form.data;
      await payments.transfer({ accountNumber, amountKobo: amount });
      return context.html(closingPage('Transfer sent', `You sent ${formatNaira(amount)} to ${accountNumber}.`));
    });
}

function transferForm(accounts: ReadyAccount[], attempt: Attempt): Markup {
  const suggestions = accounts.map(
    (account) => html`<option value="${account.accountNumber}">${account.accountName}</option>`,
  );
  const fields = [
    field('accountNumber', 'Account number', attempt, suggestions),
    field('amount', 'Amount in naira', attempt),
  ];
  return pageFrame(
    'Sample bank app',
    html`<p>Send any amount to the account shown on Shikena’s Fund wallet screen.</p>
      <form method="post">${fields}<button>Transfer</button></form>`,
  );
}

function field(name: FieldName, label: string, { typed, problems }: Attempt, suggestions: Markup[] = []): Markup {
  return html`<div>
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${typed[name]}" inputmode="decimal" list="${name}-suggestions" />
    <datalist id="${name}-suggestions">${suggestions}</datalist>
    ${problems[name]?.map((problem) => html`<p class="problem" role="alert">${problem}</p>`)}
  </div>`;
}
