import type { OrderRequest } from '@shikena/domain/order';
import type { OrderReceipt, ReceiptReply } from '@shikena/domain/receipt';
import type { Customer } from '../support/customer.ts';
import { ask, PHONE_DEADLINE_MS, throughAnyOutage, type Word } from './phoneCalls.ts';

type OrderWord = Word<ReceiptReply<OrderReceipt>>;

/** `orderKnown`: an earlier reply had already named the order when this request left. */
type ObservedReply = OrderWord & { orderKnown: boolean };

/** One idempotency key, and all that the phone was ever told about it. */
export class Purchase {
  readonly customer: Customer;
  readonly request: OrderRequest;
  readonly heard: ObservedReply[] = [];
  lostReplies = 0;

  constructor(customer: Customer, request: OrderRequest) {
    this.customer = customer;
    this.request = request;
  }

  get hasOrder(): boolean {
    return this.heard.some((word) => 'answer' in word);
  }

  async send({ hangUpAfterMs, ...changes }: Partial<OrderRequest> & { hangUpAfterMs?: number } = {}): Promise<void> {
    const orderKnown = this.hasOrder;
    const body = { ...this.request, ...changes };
    const word: OrderWord | undefined = await ask(this.customer, 'create-order', body, hangUpAfterMs);
    if (word) this.heard.push({ ...word, orderKnown });
    else this.lostReplies += 1;
  }

  /** Asks until it has the order or the promise that there will be none, which is noted as `key_closed`. */
  async lookUp(): Promise<void> {
    const orderKnown = this.hasOrder;
    const word = await throughAnyOutage<OrderWord>(async () => {
      const { data } = await this.customer.client
        .rpc('find_order_or_close_key', { p_key: this.request.idempotencyKey })
        .abortSignal(AbortSignal.timeout(PHONE_DEADLINE_MS));
      if (data?.keyClosed) return { refused: 'key_closed' };
      return data?.receipt && { answer: data };
    });
    this.heard.push({ ...word, orderKnown });
  }
}
