import { callDatabase } from '../_shared/database.ts';
import { transferAccountRequestSchema, type TransferAccount } from '../_shared/domain/funding.ts';
import { Refused } from '../_shared/domain/refusal.ts';
import { logFailure } from '../_shared/log.ts';
import type { GatewayCustomer } from '../_shared/partners/gateway.ts';
import { configuredGateway } from '../_shared/partners/httpGateway.ts';
import { serveSignedIn } from '../_shared/serve.ts';
import { unlessUnconfigured } from '../_shared/settings.ts';

type OnFile = { account: TransferAccount } | { customer: GatewayCustomer };

serveSignedIn(transferAccountRequestSchema, async ({ identity }, sessionId): Promise<TransferAccount> => {
  const onFile = await callDatabase<OnFile>('find_transfer_account', { p_session_id: sessionId });
  if ('account' in onFile) return onFile.account;

  const account = await unlessUnconfigured(configuredGateway)
    .transferAccount(onFile.customer, identity)
    .catch((error: unknown) => {
      logFailure('transfer-account', error);
      throw new Refused({ code: 'gateway_unavailable', message: 'We could not reach our payment partner.' });
    });
  const isTheirs = await callDatabase<boolean>('save_transfer_account', {
    p_user_id: onFile.customer.id,
    p_account: account,
  });
  return isTheirs ? account : { status: 'refused' };
});
