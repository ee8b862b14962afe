import { screen } from '@testing-library/react-native';
import { launchAsNewCustomer, tap } from './phone.tsx';

// The browser tests swap the web twin out, so this is where it runs.
jest.mock('../../mobile/src/device/contacts', () => jest.requireActual('../../mobile/src/device/contacts.web.ts'));

test('where there is no address book, Contacts says so and then goes', async () => {
  await launchAsNewCustomer();
  await tap('Airtime');
  await tap('Contacts');
  await screen.findByText('No contacts in a browser');
  expect(screen.queryByRole('button', { name: 'Contacts' })).toBeNull();
});
