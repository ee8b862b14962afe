import { setting } from '../settings.ts';
import type { Gateway } from './gateway.ts';
import {
  accountReportSchema,
  checkoutReportSchema,
  GATEWAY_PATHS,
  SIGNATURE_HEADER,
  type AccountRequest,
  type CheckoutRequest,
} from './gatewayContract.ts';
import { eventIn, isSignedBy } from './gatewayWebhook.ts';
import { callPartner, readReply, timeoutSetting, type PartnerConnection } from './partnerCall.ts';

const DEFAULT_TIMEOUT_MS = 10_000;

export function configuredGateway(): Gateway {
  return httpGateway({
    url: setting('GATEWAY_URL'),
    key: setting('GATEWAY_KEY'),
    webhookSecret: setting('GATEWAY_WEBHOOK_SECRET'),
    timeoutMs: timeoutSetting('GATEWAY_TIMEOUT_MS', DEFAULT_TIMEOUT_MS),
  });
}

export function httpGateway({ webhookSecret, ...connection }: PartnerConnection & { webhookSecret: string }): Gateway {
  return {
    async startCheckout({ reference, amountKobo, email }) {
      const request: CheckoutRequest = { reference, amountKobo, currency: 'NGN', email };
      return readReply(await callPartner(connection, GATEWAY_PATHS.checkouts, request), checkoutReportSchema);
    },

    async transferAccount({ id, fullName, email, phone }, identity) {
      const request: AccountRequest = { customer: { id, fullName, email, phone }, identity };
      return readReply(await callPartner(connection, GATEWAY_PATHS.accounts, request), accountReportSchema);
    },

    async readWebhook(rawBody, headers) {
      const isGenuine = await isSignedBy(webhookSecret, rawBody, headers.get(SIGNATURE_HEADER) ?? '');
      return isGenuine ? eventIn(new TextDecoder().decode(rawBody)) : null;
    },
  };
}
