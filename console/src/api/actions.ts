import type { AnswerRequest, CreditRequest, RefundRequest, VendorCheck } from '@shikena/domain/agentRequests';
import { callDatabase, callFunction } from './calls';

export function answerTicket(request: AnswerRequest): Promise<unknown> {
  return callFunction('answer-ticket', request);
}

export function closeTicket(id: string): Promise<unknown> {
  return callDatabase('close_ticket', { p_id: id });
}

export function checkWithVendor(orderId: string): Promise<VendorCheck> {
  return callFunction('check-order', { orderId });
}

export function refundOrder(request: RefundRequest): Promise<VendorCheck> {
  return callFunction('refund-order', request);
}

export function creditPayment(request: CreditRequest): Promise<unknown> {
  return callFunction('credit-payment', request);
}

export function closeAttentionItem(id: string, note: string): Promise<unknown> {
  return callDatabase('close_attention_item', { p_id: id, p_note: note });
}

export function setSpendingPaused(customerId: string, paused: boolean, note: string): Promise<unknown> {
  return callDatabase('set_spending_paused', { p_customer_id: customerId, p_paused: paused, p_note: note });
}
