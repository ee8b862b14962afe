import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { setConnected } from '../fakes/native/expo-network.ts';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { sharedFiles } from '../fakes/native/expo-sharing.ts';
import { captureRef } from '../fakes/native/react-native-view-shot.ts';
import { randomPhone } from '../support/random.ts';
import { vendor } from '../support/stack.ts';
import { enterPin, fill, launchAsNewCustomer, tap } from './phone.tsx';

async function draftData(phone) {
  await tap('Data');
  await fill('Phone number', phone);
  await tap('Weekly', 'radio');
  await tap('1GB');
}

test('a customer buys data and shares the receipt, as text if the picture cannot be captured', async () => {
  const customer = await launchAsNewCustomer();
  const phone = randomPhone();
  await draftData(phone);
  await enterPin('1111');
  await screen.findByText('Wrong PIN. 4 tries left.');
  expect([...keychain.values()].map(({ value }) => value).join()).toContain('"triesLeft":4');

  await enterPin(customer.pin);
  await screen.findByText('Data delivered');
  expect(await vendor().records(phone)).toMatchObject([{ timesSent: 1, order: { amountKobo: 800_00 } }]);

  await tap('Share receipt');
  await tap('Share as image');
  await waitFor(() => expect(sharedFiles).toEqual([expect.stringMatching(/^file:\/\/\/cache\/Shikena-SK\w+\.png$/)]));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await screen.findByRole('button', { name: 'Share as image', busy: false });
  await tap('Share as image');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Total: ₦800.00') }));

  await tap('Back');
  await tap('Done');
  await screen.findByText('₦4,200.00');
});

test('nothing is sent when the phone cannot first save the purchase', async () => {
  const customer = await launchAsNewCustomer();
  const phone = randomPhone();
  await draftData(phone);
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await enterPin(customer.pin);

  await screen.findByText(/could not save this order.*You were not charged/);
  AsyncStorage.setItem.mockImplementation(write);
  expect(await vendor().records(phone)).toEqual([]);
});

test('airplane mode raises the banner and disables the tiles until the signal is back', async () => {
  await launchAsNewCustomer();
  act(() => setConnected(false));
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Airtime' })).toBeDisabled();

  act(() => setConnected(true));
  await screen.findByRole('button', { name: 'Airtime', disabled: false });
});
