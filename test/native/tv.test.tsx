import { screen } from '@testing-library/react-native';
import { decoderNumber } from '../fakes/vendor/specialNumbers.ts';
import { vendor } from '../support/stack.ts';
import { enterPin, fill, launchAsNewCustomer, tap } from './phone.tsx';

test('a customer pays for two months of another bouquet, and finds the decoder saved', async () => {
  const customer = await launchAsNewCustomer();
  const number = decoderNumber('expired');
  await tap('TV');
  await tap('GOtv', 'radio');
  await fill('Smartcard or IUC number', number);
  await tap('Verify');
  await tap(/^Change bouquet/);
  await tap('Smallie');
  await tap('More months');
  await tap('Continue with ₦3,800');
  await enterPin(customer.pin);
  await tap('Done');
  expect(await vendor().records(number)).toMatchObject([{ order: { productCode: 'smallie', quantity: 2 } }]);

  await tap('1 saved decoder');
  await tap(`Smallie · ${number}`);
  await screen.findByText('Due in 60 days');
});
