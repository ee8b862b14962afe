import type { Identity, TransferAccount } from '@shikena/domain/funding';
import type { GatewayCustomer } from '../../../supabase/functions/_shared/partners/gateway.ts';
import type { AccountRequest, Webhook } from '../../../supabase/functions/_shared/partners/gatewayContract.ts';
import { KeptTable } from '../keptTable.ts';
import { randomDigits } from '../randomDigits.ts';
import { ISSUING_SECONDS, SPECIAL_EMAILS } from './specialEmails.ts';
import type { Timers } from './timers.ts';
import type { Webhooks } from './webhooks.ts';

export type AccountStatus = TransferAccount['status'];
export type ReadyAccount = Extract<TransferAccount, { status: 'ready' }>;

export type Accounts = {
  request(request: AccountRequest, scripted?: AccountStatus): TransferAccount;
  finishIssuing(email: string, status?: 'ready' | 'refused'): Promise<number[]>;
  identities(email: string): Identity[];
  ready(): ReadyAccount[];
};

type Holder = { customer: GatewayCustomer; account: TransferAccount };

export function openAccounts(webhooks: Webhooks, timers: Timers, stateFile?: string): Accounts {
  const holders = new KeptTable<Holder>('accounts', stateFile);
  // Never written to the state file, in case a person types a real one.
  const identitiesByEmail = new Map<string, Identity[]>();

  function identities(email: string): Identity[] {
    return identitiesByEmail.get(email) ?? [];
  }

  function decide(customer: GatewayCustomer, status: AccountStatus): TransferAccount {
    const account: TransferAccount =
      status === 'ready'
        ? {
            status,
            bankName: 'Sample Bank',
            accountName: `Shikena / ${customer.fullName}`,
            accountNumber: randomDigits(10),
          }
        : { status };
    return holders.save(customer.id, { customer, account }).account;
  }

  async function finishIssuing(email: string, status: 'ready' | 'refused' = 'ready'): Promise<number[]> {
    const waiting = holders
      .all()
      .find(({ customer, account }) => customer.email === email && account.status === 'issuing');
    if (!waiting) return [];
    const event: Webhook = {
      type: 'account',
      customerId: waiting.customer.id,
      account: decide(waiting.customer, status),
    };
    return webhooks.send(JSON.stringify(event));
  }

  return {
    request({ customer, identity }, scripted) {
      const { id, email } = customer;
      if (identity) identitiesByEmail.set(email, [...identities(email), identity]);
      const earlier = holders.get(id)?.account;
      if (earlier?.status === 'ready' || earlier?.status === 'refused') return earlier;

      const status = scripted ?? SPECIAL_EMAILS.find(({ pattern }) => email.includes(pattern))?.account ?? 'ready';
      if (status === 'issuing' && !scripted) timers.after(ISSUING_SECONDS * 1000, () => finishIssuing(email));
      return decide(customer, status === 'needs_identity' && identity ? 'ready' : status);
    },
    finishIssuing,
    identities,
    ready: () => holders.all().flatMap(({ account }) => (account.status === 'ready' ? [account] : [])),
  };
}
