import { CATEGORIES } from '@shikena/domain/catalogue';
import { resyncCatalogue } from '../../support/catalogue.ts';
import { receiptNow } from '../../support/orders.ts';
import { readyPurchase, SAMPLE_PURCHASES, verified } from '../../support/purchases.ts';
import { vendor } from '../../support/stack.ts';
import { auditedCustomer, balanceOf, OPENING_KOBO, ordersOf, refusedWith } from '../audited.ts';

/** A twin of the category's sample product, which no other test buys, bought once already. */
async function boughtOwnProduct(category) {
  const customer = await auditedCustomer();
  const { item: sample, totalKobo } = SAMPLE_PURCHASES[category]();
  const code = crypto.randomUUID();
  const { products } = (await customer.catalogue(category)).find((provider) => provider.code === sample.provider);
  await vendor().addProduct(category, sample.provider, {
    ...products.find((product) => product.code === sample.productCode),
    code,
  });
  await resyncCatalogue();

  const item = await verified(customer, { ...sample, productCode: code });
  const idempotencyKey = crypto.randomUUID();
  const replay = () => customer.order(item, totalKobo, { idempotencyKey });
  const buyAgain = (total = totalKobo) => customer.order(item, total, { repeatConfirmed: true });
  return { customer, totalKobo, replay, buyAgain, receipt: (await replay()).body.receipt };
}

it.each(['data', 'tv', 'exam'])('charges a new price for %s only once the customer has seen it', async (category) => {
  const { customer, totalKobo, replay, buyAgain, receipt } = await boughtOwnProduct(category);

  for (const amountKobo of [totalKobo - 100_00, totalKobo + 100_00]) {
    await vendor().repriceProduct(category, receipt.provider, receipt.productCode, amountKobo);
    await resyncCatalogue();
    expect(await buyAgain()).toMatchObject(refusedWith('price_changed', { details: { amountKobo, feeKobo: 0 } }));
  }
  expect((await replay()).body).toMatchObject({
    receipt: { id: receipt.id, amountKobo: totalKobo },
    balanceKobo: OPENING_KOBO - totalKobo,
  });

  await buyAgain(totalKobo + 100_00);
  expect(await balanceOf(customer)).toBe(OPENING_KOBO - 2 * totalKobo - 100_00);
});

it('shows on a receipt what the same plan costs today', async () => {
  const { customer, receipt } = await boughtOwnProduct('data');
  await vendor().repriceProduct('data', receipt.provider, receipt.productCode, 1_200_00);
  await resyncCatalogue();

  expect(await receiptNow(customer, receipt)).toEqual({ ...receipt, priceToday: { amountKobo: 1_200_00, feeKobo: 0 } });
});

describe.each(CATEGORIES)('a product of %s', (category) => {
  it('leaves the catalogue and cannot be bought once withdrawn, though its order stands', async () => {
    const { customer, replay, buyAgain, receipt } = await boughtOwnProduct(category);
    await vendor().withdrawProduct(category, receipt.provider, receipt.productCode);
    await resyncCatalogue();

    expect(await buyAgain()).toMatchObject(refusedWith('product_unavailable'));
    expect(JSON.stringify(await customer.catalogue(category))).not.toContain(receipt.productCode);
    expect((await replay()).body.receipt).toEqual({ ...receipt, priceToday: undefined });
    expect(await ordersOf(customer)).toHaveLength(1);
  });

  it('is never sold at a price that the phone names', async () => {
    const customer = await auditedCustomer();
    const { item, totalKobo, send } = await readyPurchase(customer, category);

    expect(await send({ item: { amountKobo: 1_00, priceKobo: 1_00, ...item }, totalKobo: 1_00 })).toMatchObject(
      refusedWith('price_changed', { details: { amountKobo: totalKobo } }),
    );
    expect(await ordersOf(customer)).toEqual([]);
  });
});

it('refuses a plan under another network, or passed off as airtime', async () => {
  const customer = await auditedCustomer();
  const { item, send } = await readyPurchase(customer, 'data');

  expect(await send({ item: { ...item, provider: 'glo' } })).toMatchObject(refusedWith('product_unavailable'));
  expect(await send({ item: { ...item, category: 'airtime', amountKobo: 50_00 }, totalKobo: 50_00 })).toMatchObject(
    refusedWith('product_unavailable'),
  );
  expect(await ordersOf(customer)).toEqual([]);
});
