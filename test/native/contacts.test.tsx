import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { leaveAccount } from '../../mobile/src/hooks/account';
import { useContactsStore } from '../../mobile/src/stores/contacts';
import { tracesOfContacts } from '../fakes/contacts/traces.ts';
import { fakeContacts, untouchedContacts } from '../fakes/native/expo-contacts.ts';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { enterPin, fill, launchAsNewCustomer, moveAppTo, tap } from './phone.tsx';

beforeEach(() => {
  Object.assign(fakeContacts, untouchedContacts());
  jest.clearAllMocks();
});

function returnFromSettings(permission) {
  fakeContacts.permission = permission;
  moveAppTo('active');
}

async function tapContacts() {
  const customer = await launchAsNewCustomer();
  await tap('Airtime');
  await screen.findByText('Buy airtime');
  expect(fakeContacts).toMatchObject({ prompts: 0, reads: [] });
  await tap('Contacts');
  return customer;
}

test('a purchase from Contacts reads only names and numbers, and stores only the chosen number', async () => {
  const keychainWrites = jest.spyOn(keychain, 'set');
  const customer = await tapContacts();
  await tap(/Adaeze Okonkwo/);
  await screen.findByText('Saved as Adaeze Okonkwo');
  await fill('Amount', '100');
  await tap('Continue');
  await enterPin(customer.pin);
  await screen.findByText('Airtime delivered');

  expect(screen.getByText('Adaeze Okonkwo')).toBeOnTheScreen();
  expect(fakeContacts.reads).toEqual([
    { fields: ['fullName', 'phones'], sortOrder: 'givenName', offset: 0, limit: 60 },
  ]);
  const written = JSON.stringify([AsyncStorage.setItem.mock.calls, keychainWrites.mock.calls]);
  expect(tracesOfContacts(written)).toEqual(['8035550142', '08035550142']);
});

test('when the phone will not ask again, Profile leads to Settings, and the option returns', async () => {
  fakeContacts.answer = Platform.OS === 'ios' ? 'denied' : 'blocked';
  await tapContacts();
  await screen.findByText('Contacts are off');
  expect(screen.queryByRole('button', { name: 'Contacts' })).toBeNull();

  await tap('Back');
  await tap(/Profile/, Platform.OS === 'ios' ? 'button' : 'tab');
  await tap(/Turn on in Settings/);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  returnFromSettings('granted');
  await screen.findByText('On. Names never leave this phone');

  await tap(/Home/, Platform.OS === 'ios' ? 'button' : 'tab');
  await tap('Airtime');
  await tap('Contacts');
  await screen.findByText('Adaeze Okonkwo');
  expect(fakeContacts.prompts).toBe(1);
});

test('with no contact shared, the picker leads to Settings and then shows those that are', async () => {
  const [adaeze] = fakeContacts.book;
  Object.assign(fakeContacts, { answer: 'limited', book: [] });
  await tapContacts();
  await screen.findByText('No numbers shared yet');
  await tap('Share more in Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  fakeContacts.book = [adaeze];
  returnFromSettings('limited');
  await screen.findByText('Adaeze Okonkwo');
});

test('signing out drops the book and stops watching it', async () => {
  await tapContacts();
  await screen.findByText('Adaeze Okonkwo');
  expect(fakeContacts.listeners.size).toBe(1);

  await act(() => leaveAccount());
  await waitFor(() => expect(useContactsStore.getState().book).toEqual({ people: [], names: new Map() }));
  expect(fakeContacts.listeners.size).toBe(0);
});
