import { formatNaira } from '@shikena/domain/money';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CheckoutRequest } from '../../../supabase/functions/_shared/partners/gatewayContract.ts';
import type { NodeEnv } from '../loopbackServer.ts';
import { closingPage, pageFrame, type Markup } from './pageFrame.ts';
import type { CardPayment, Payments } from './payments.ts';

const BUTTONS = new Map<string, CardPayment>([
  ['Pay', {}],
  ['Pay and send the webhook twice', { copies: 2 }],
  ['Decline', { status: 'failed' }],
]);

export function checkoutPath(reference: string): string {
  return `/pay/${encodeURIComponent(reference)}`;
}

export function checkoutPageRoutes({ checkouts, made, pay }: Payments): Hono<NodeEnv> {
  return new Hono<NodeEnv>().on(['GET', 'POST'], '/pay/:reference', async (context) => {
    const { button } = await context.req.parseBody();
    const checkout = checkouts.get(context.req.param('reference'));
    if (!checkout) return context.html(closingPage('No such checkout', 'Nothing was charged.'), 404);

    const paidPage = closingPage('Payment received', `You paid ${formatNaira(checkout.amountKobo)}.`);
    if (made.get(checkout.reference)) return context.html(paidPage);
    const payment = BUTTONS.get(String(button));
    if (!payment) return context.html(checkoutForm(checkout));

    await pay(checkout.reference, payment);
    return context.html(
      payment.status === 'failed' ? closingPage('Payment declined', 'Nothing was charged.') : paidPage,
    );
  });
}

function checkoutForm({ reference, amountKobo, email }: CheckoutRequest): Markup {
  const buttons = [...BUTTONS.keys()].map((label) => html`<button name="button" value="${label}">${label}</button>`);
  return pageFrame(
    'Fund your Shikena wallet',
    html`<p class="amount">${formatNaira(amountKobo)}</p>
      <p>${email}<br />Reference ${reference}</p>
      <form method="post">${buttons}</form>`,
  );
}
