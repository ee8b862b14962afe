import { CATEGORIES } from '@shikena/domain/catalogue';
import { movesOf } from '../../support/books.ts';
import { signInCustomer } from '../../support/customer.ts';
import { readyPurchase } from '../../support/purchases.ts';
import { vendor } from '../../support/stack.ts';
import { ask, atOnce, auditedCustomer, balanceOf, OPENING_KOBO, ordersOf, refusedWith } from '../audited.ts';

const lookUp = (customer, key) => ask(customer, 'find_order_or_close_key', { p_key: key });

describe.each(CATEGORIES)('the key of an order for %s', (category) => {
  it('makes one order, one debit and one delivery of 20 requests at once', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category);

    const replies = await atOnce(20, () => send());

    const orders = await ordersOf(customer);
    expect(orders).toMatchObject([{ status: 'success' }]);
    expect(replies.map(({ body }) => body.receipt.id)).toEqual(Array(20).fill(orders[0].id));
    expect(await movesOf(orders[0])).toEqual([-totalKobo]);
    expect(await vendor().records(item.recipient)).toMatchObject([{ timesSent: 1 }]);
  });

  it('finds the order for a phone that lost its reply: open at first, then the truth', async () => {
    const customer = await auditedCustomer();
    const relaunched = await signInCustomer(customer);
    const { item, totalKobo, key, send } = await readyPurchase(customer, category, { reply: 'hold' });
    const lostReply = send();
    await vendor().untilHeld(item.recipient);

    expect(await lookUp(relaunched, key)).toMatchObject({
      receipt: { status: 'processing' },
      balanceKobo: OPENING_KOBO - totalKobo,
    });

    await vendor().release(item.recipient);
    const { body } = await lostReply;
    expect(body.receipt.status).toBe('success');
    expect(await lookUp(relaunched, key)).toEqual(body);
  });

  it('is never both reported closed and charged, whichever call comes first', async () => {
    const customer = await auditedCustomer();
    const [late, ...racing] = await atOnce(7, () => readyPurchase(customer, category));

    expect(await lookUp(customer, late.key)).toEqual({ keyClosed: true });
    expect(await late.send()).toMatchObject(refusedWith('key_closed'));
    expect(await ordersOf(customer)).toEqual([]);

    for (const [index, { key, send }] of racing.entries()) {
      const headStart = new Promise((resolve) => setTimeout(resolve, index * 4));
      const [reply, found] = await Promise.all([send(), headStart.then(() => lookUp(customer, key))]);
      expect(reply).toMatchObject(
        found.keyClosed ? refusedWith('key_closed') : { body: { receipt: { id: found.receipt.id } } },
      );
    }
  });

  it('is a conflict with any other payload', async () => {
    const customer = await auditedCustomer();
    const [{ item, totalKobo, send }, other] = await atOnce(2, () => readyPurchase(customer, category));
    await send();

    const changes = [
      { item: other.item },
      { item: { ...item, provider: 'glo' } },
      { item: { ...item, productCode: 'another' } },
      { totalKobo: totalKobo + 1 },
      ...('quantity' in item ? [{ item: { ...item, quantity: 2 } }] : []),
      ...('amountKobo' in item ? [{ item: { ...item, amountKobo: totalKobo + 1 } }] : []),
    ];
    for (const change of changes) expect(await send(change)).toMatchObject(refusedWith('key_conflict'));
    expect(await balanceOf(customer)).toBe(OPENING_KOBO - totalKobo);
  });

  it('belongs to one customer, so that two may use the same one', async () => {
    const [first, second, third] = await atOnce(3, () => auditedCustomer());
    const { key, send } = await readyPurchase(first, category);
    expect(await lookUp(third, key)).toEqual({ keyClosed: true });

    const { receipt: firsts } = (await send()).body;
    const { receipt: seconds } = (await (await readyPurchase(second, category)).send({ idempotencyKey: key })).body;

    expect([firsts.status, seconds.status]).toEqual(['success', 'success']);
    expect(seconds.id).not.toBe(firsts.id);
    expect((await lookUp(second, key)).receipt).toEqual(seconds);
    expect(await ask(second, 'receipt', { p_id: firsts.id })).toEqual({ error: { code: 'not_found' } });
  });

  it('still returns its order after the wallet has emptied and the PIN has locked', async () => {
    const customer = await auditedCustomer({ balanceKobo: 0 });
    const { totalKobo, send } = await readyPurchase(customer, category);
    await customer.fund(totalKobo);
    const original = await send();
    await atOnce(5, () => send({ idempotencyKey: crypto.randomUUID(), pinDigest: customer.pinDigest('9999') }));

    expect(await send({ idempotencyKey: crypto.randomUUID() })).toMatchObject(refusedWith('pin_locked'));
    expect(original.body).toMatchObject({ receipt: { status: 'success' }, balanceKobo: 0 });
    expect(await send()).toEqual(original);
  });

  it('is not used up by a wrong PIN', async () => {
    const customer = await auditedCustomer();
    const { send } = await readyPurchase(customer, category);

    expect(await send({ pinDigest: customer.pinDigest('9999') })).toMatchObject(refusedWith('wrong_pin'));
    await send();

    expect(await ordersOf(customer)).toMatchObject([{ status: 'success' }]);
  });
});
