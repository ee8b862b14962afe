import type { HttpBindings } from '@hono/node-server';
import type { OrderReport } from '../../../supabase/functions/_shared/partners/vendorContract.ts';
import { WIRE_FAULTS } from '../wireFaults.ts';
import { asVendorsSpell } from './goods.ts';
import type { Call, VendorRecord } from './orderBook.ts';
import type { FailureReason } from './script.ts';

// Curt, and followed by the whole number, so that a test notices if a vendor's words reach a customer or a log.
const FAILURE_MESSAGES: Record<FailureReason, string> = {
  bad_recipient: 'INVALID BENEFICIARY',
  low_float: 'LOW MERCHANT BALANCE, CANNOT VEND TO',
  declined: 'TXN REJECTED BY BILLER FOR',
};

export function respondTo({ record, reply }: Call, connection: HttpBindings): Response {
  const { requestId } = record;
  switch (reply) {
    case 'truth':
    case 'hold':
      return Response.json(reportOn(record));
    case 'pending':
      return Response.json(reportOn({ ...record, outcome: 'pending' }));
    case 'wrong_request':
      return Response.json(reportOn({ ...record, requestId: `${requestId}-other`, outcome: 'failed' }));
    case 'no_such_request':
    case 'duplicate_request':
      return Response.json({ requestId, status: reply } satisfies OrderReport);
    case 'unknown_status':
      return Response.json({ requestId, status: 'under_review' });
    default:
      return WIRE_FAULTS[reply](connection);
  }
}

function reportOn({ requestId, vendorRef, order, outcome, reason = 'declined', goods }: VendorRecord): OrderReport {
  const known = { requestId, reference: vendorRef };
  switch (outcome) {
    case 'success':
    case 'partial':
      return { ...known, status: 'delivered', ...asVendorsSpell(goods) };
    case 'pending':
      return { ...known, status: 'pending' };
    case 'failed':
      return { ...known, status: 'failed', reason, message: `${FAILURE_MESSAGES[reason]} ${order?.recipient}` };
    case 'unrecorded':
    case 'forgotten':
      return { requestId, status: 'no_such_request' };
  }
}
