import { parseMeterToken } from '../domain/meterToken.ts';
import type { LabelledToken } from '../domain/receipt.ts';
import type { VendorAnswer, VerifyAnswer } from './vendor.ts';
import type { OrderReport, VerifyReport } from './vendorContract.ts';

const LONGEST_DETAIL = 200;

export function answerAbout(requestId: string, report: OrderReport): VendorAnswer {
  if (report.requestId !== requestId) return { outcome: 'unknown', detail: 'The answer names another request.' };
  switch (report.status) {
    case 'delivered':
    case 'pending':
      return answerWithGoods(report);
    case 'failed':
      return {
        outcome: 'failed',
        reason: report.reason,
        vendorRef: report.reference,
        detail: report.message && withoutNumbers(report.message),
      };
    case 'no_such_request':
      return { outcome: 'no_such_request' };
    case 'duplicate_request':
      return { outcome: 'unknown', detail: 'The vendor has seen this request before.' };
  }
}

function answerWithGoods(report: Extract<OrderReport, { status: 'delivered' | 'pending' }>): VendorAnswer {
  // Vendors fill an unused slot with words such as "N/A".
  const sentExtras = (report.extraTokens ?? []).flatMap((extra) => (extra && /\d/.test(extra.token) ? [extra] : []));
  const extraTokens = sentExtras.flatMap(({ label = 'Extra token', token }): LabelledToken[] => {
    const digits = bareToken(token);
    return digits ? [{ label, token: digits }] : [];
  });
  const pins = (report.pins ?? []).filter((pin) => pin !== undefined);
  // Only this adapter can see that a key-change token was garbled, and a meter takes no credit without it.
  const isFinished = report.status === 'delivered' && extraTokens.length === sentExtras.length;
  return {
    outcome: isFinished ? 'delivered' : 'accepted',
    vendorRef: report.reference,
    token: report.token && bareToken(report.token),
    units: report.units,
    extraTokens: extraTokens.length > 0 ? extraTokens : undefined,
    pins: pins.length > 0 ? pins : undefined,
  };
}

function bareToken(written: string): string | undefined {
  const token = parseMeterToken(written);
  return token.ok ? token.value : undefined;
}

/** Any word with a digit in it may be part of a token, a PIN or a phone number. */
function withoutNumbers(message: string): string {
  const words = message.split(' ').map((word) => (/\p{N}/u.test(word) ? '#' : word));
  return Array.from(words.join(' ')).slice(0, LONGEST_DETAIL).join('');
}

export function verifyAnswer(report: VerifyReport): VerifyAnswer {
  if (report.status !== 'found') return { outcome: report.status };
  const { status: outcome, accountStatus, ...details } = report;
  return { outcome, details: { ...details, status: accountStatus } };
}
