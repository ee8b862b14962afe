import { screen } from '@testing-library/react-native';
import { LatestTransactions } from '../../mobile/src/components/Home/LatestTransactions';
import { launchAsNewCustomer, tap } from './phone.tsx';

jest.mock('../../mobile/src/components/Home/LatestTransactions', () => ({ LatestTransactions: jest.fn(() => null) }));

test('opening another screen does not re-render the transaction list on Home', async () => {
  await launchAsNewCustomer();
  await screen.findByRole('button', { name: 'Airtime', disabled: false });
  expect(LatestTransactions).toHaveBeenCalled();
  LatestTransactions.mockClear();

  await tap('Airtime');
  await screen.findByText('Buy airtime');

  expect(LatestTransactions).not.toHaveBeenCalled();
}, 120_000);
