import { CATEGORIES } from '@shikena/domain/catalogue';
import { stockShelf } from '../../fakes/vendor/catalogue/shelf.ts';
import { newCustomer } from '../../support/customer.ts';
import { rolledBack } from '../../support/transactions.ts';

const PLAN = { code: 'plan', name: 'Plan', pricing: 'fixed', priceKobo: 100_00 };

/** The products on sale after the vendor has listed each of these in turn, and nothing else. */
function onSaleAfter(category, ...lists) {
  return rolledBack(async (query) => {
    for (const products of lists) {
      await query('select replace_catalogue($1)', [JSON.stringify([{ category, code: 'own', name: 'Own', products }])]);
    }
    return query('select * from products where active');
  });
}

it.each(CATEGORIES)("lists %s as the vendor does, each provider's cheapest first", async (category) => {
  const expected = stockShelf().providers.filter((provider) => provider.category === category);

  const listed = await (await newCustomer()).catalogue(category);

  expect(listed).toEqual(
    expected.map(({ code, name, numberHelp, products }) => ({
      code,
      name,
      numberHelp,
      products: expect.arrayContaining(products),
    })),
  );
  for (const { products } of listed) {
    const prices = products.flatMap(({ priceKobo }) => priceKobo ?? []);
    expect(prices).toEqual(prices.toSorted((first, second) => first - second));
  }
});

describe('the sync', () => {
  it('withdraws what the vendor drops, and restores what comes back', async () => {
    const lists = [[PLAN], [{ ...PLAN, code: 'other' }], [{ ...PLAN, name: 'Renamed', priceKobo: 120_00 }]];

    expect(await onSaleAfter('data', ...lists)).toMatchObject([{ code: 'plan', name: 'Renamed', price_kobo: 120_00 }]);
  });

  it('does not close the shop for an empty list', async () => {
    await expect(onSaleAfter('data', [])).rejects.toThrow('listed no products');
  });

  it('is not stopped by a price on a product whose amount the customer chooses', async () => {
    expect(await onSaleAfter('airtime', [{ ...PLAN, pricing: 'open' }])).toMatchObject([{ price_kobo: null }]);
  });

  it.each([
    ['data', { needs_verification: false, delivers: null }],
    ['tv', { needs_verification: true }],
    ['electricity', { needs_verification: true }],
    ['exam', { needs_verification: false, delivers: 'pins' }],
  ])('gives %s the guards %p when the vendor names none', async (category, guards) => {
    expect(await onSaleAfter(category, [PLAN])).toMatchObject([guards]);
  });
});
