import { screen } from '@testing-library/react-native';
import { buyAirtime, launchAsNewCustomer, tap } from './phone.tsx';
import '../../mobile/index.ts';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, executionEnvironment: 'storeClient' } };
});
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native'));

test('in Expo Go, where Notifee cannot load, a purchase and the list of notices work', async () => {
  const customer = await launchAsNewCustomer();
  await buyAirtime(customer);
  await tap('Done');
  await tap(/^Notifications/);
  await screen.findByText('Airtime delivered');
  expect(() => jest.requireMock('@notifee/react-native')).toThrow('native module not found');
});
