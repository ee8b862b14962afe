import { setting } from '../settings.ts';
import { lagosMinute } from './lagosClock.ts';
import { callPartner, PartnerFault, readReply, timeoutSetting, type PartnerConnection } from './partnerCall.ts';
import type { Vendor, VendorAnswer, VendorOrder } from './vendor.ts';
import { answerAbout, verifyAnswer } from './vendorAnswers.ts';
import { catalogueReportSchema, orderReportSchema, VENDOR_PATHS, verifyReportSchema } from './vendorContract.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export function configuredVendor(): Vendor {
  return httpVendor({
    url: setting('VENDOR_URL'),
    key: setting('VENDOR_KEY'),
    timeoutMs: timeoutSetting('VENDOR_TIMEOUT_MS', DEFAULT_TIMEOUT_MS),
  });
}

export function httpVendor(connection: PartnerConnection): Vendor {
  async function askAbout(requestId: string, path: string, order?: VendorOrder): Promise<VendorAnswer> {
    try {
      return answerAbout(requestId, readReply(await callPartner(connection, path, order), orderReportSchema));
    } catch (fault) {
      return {
        outcome: 'unknown',
        detail: fault instanceof PartnerFault ? fault.message : 'The answer was unreadable.',
      };
    }
  }

  return {
    newRequestId() {
      return (lagosMinute(Date.now()) + crypto.randomUUID()).replace(/[-T:]/g, '');
    },

    async deliver(order) {
      const answer = await askAbout(order.requestId, VENDOR_PATHS.orders, order);
      if (answer.outcome !== 'no_such_request') return answer;
      return { outcome: 'unknown', detail: 'The vendor denied the request that it had just been sent.' };
    },

    requery(requestId) {
      return askAbout(requestId, `${VENDOR_PATHS.orders}/${encodeURIComponent(requestId)}`);
    },

    async verify(request) {
      try {
        const reply = await callPartner(connection, VENDOR_PATHS.verifications, request);
        return verifyAnswer(readReply(reply, verifyReportSchema));
      } catch {
        return { outcome: 'unavailable' };
      }
    },

    async catalogue() {
      return readReply(await callPartner(connection, VENDOR_PATHS.catalogue), catalogueReportSchema).providers;
    },
  };
}
