import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { AIRTIME_CODE } from '@shikena/domain/catalogue';
import type { Network } from '@shikena/domain/phone';
import { FAILING_PHONE } from '../test/fakes/vendor/specialNumbers.ts';
import { accepted } from '../test/support/client.ts';
import { newCustomer, signInCustomer, type Customer } from '../test/support/customer.ts';
import { savedDecoder } from '../test/support/decoders.ts';
import { sql } from '../test/support/sql.ts';
import { dataFolderOf } from './stack/projectCopy.ts';
import { SAMPLE_CUSTOMER } from './testLogins.ts';

/** Makes the test login and a little history for it, once, by the calls that the app makes. */
export async function provideSampleData(): Promise<void> {
  const madeMark = path.join(dataFolderOf('dev'), 'sample-data');
  const [existing] = await sql('select id from users where email = $1', [SAMPLE_CUSTOMER.email]);
  if (!existing) await makeSampleCustomer();
  else if (!existsSync(madeMark)) await restoreSamplePin();
  writeFileSync(madeMark, '');
}

async function makeSampleCustomer(): Promise<void> {
  const customer = await newCustomer({ ...SAMPLE_CUSTOMER, balanceKobo: 50_000_00 });
  await savedDecoder(customer, { provider: 'gotv', number: '7012345678', nickname: 'Mum’s house', dueInDays: 2 });
  await buyAirtime(customer, 'mtn', FAILING_PHONE, 200_00);
  await buyAirtime(customer, 'glo', '08051234567', 500_00);
  await buyMonthOfData(customer);
}

/** The database has outlived .local/, and with it the secret that its PINs were stored under. */
async function restoreSamplePin(): Promise<void> {
  console.warn('This database is older than .local/, so only the test login keeps its PIN. `--fresh` starts over.');
  const customer = await signInCustomer(SAMPLE_CUSTOMER);
  await sql('update users set pin_hash = null, pin_attempts = 0, pin_locked_until = null where id = $1', [customer.id]);
  accepted(await customer.call('set-pin', { pinDigest: customer.pinDigest() }));
}

async function buyAirtime(customer: Customer, provider: Network, recipient: string, amountKobo: number): Promise<void> {
  const item = { category: 'airtime', provider, productCode: AIRTIME_CODE, recipient, amountKobo } as const;
  accepted(await customer.order(item, amountKobo));
}

async function buyMonthOfData(customer: Customer): Promise<void> {
  const mtn = (await customer.catalogue('data')).find(({ code }) => code === 'mtn');
  const plan = mtn?.products.find(({ validityDays, restriction }) => validityDays === 30 && !restriction);
  if (!plan?.priceKobo) throw new Error('The vendor fake lists no monthly MTN plan.');
  const item = { category: 'data', provider: 'mtn', productCode: plan.code, recipient: customer.phone } as const;
  accepted(await customer.order(item, plan.priceKobo));
}
