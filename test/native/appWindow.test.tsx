import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { App } from '../../mobile/App';
import { leaveAccount } from '../../mobile/src/hooks/account';
import { switchAppLock } from '../../mobile/src/hooks/appLock';
import { useSession } from '../../mobile/src/stores/session';
import { phoneLock } from '../fakes/native/expo-local-authentication.ts';
import { newCustomer } from '../support/customer.ts';
import { launchAsNewCustomer, moveAppTo, signIn, stayAway, tap } from './phone.tsx';

const LOCKED = 'Shikena is locked';

async function launchWithAppLock() {
  await launchAsNewCustomer({ balanceKobo: 0 });
  phoneLock.heldByOwner = true;
  await act(() => switchAppLock(true));
  phoneLock.heldByOwner = false;
}

/** Android may destroy the activity, as for a new text size, and later draw the app again in the same JavaScript. */
function rebuildWindowAfter(minutes) {
  moveAppTo('background');
  screen.unmount();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  moveAppTo('active');
  render(<App />);
  clock.mockRestore();
}

test('the app lock opens in a layer of its own over the contact picker, and Back does not pass it', async () => {
  const leaveApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await launchWithAppLock();
  await tap('Airtime');
  await tap('Contacts');
  await screen.findByText('Who is it for?');
  stayAway(5);
  await screen.findByText(/^If it will not unlock/);

  const topLayer = screen.UNSAFE_getAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal).at(-1);
  if (Platform.OS === 'android') {
    fireEvent(topLayer, 'requestClose');
    expect(leaveApp).toHaveBeenCalledTimes(1);
  }
  expect(within(topLayer).getByText(LOCKED)).toBeOnTheScreen();
  expect(screen.queryByText('Who is it for?')).toBeNull();

  phoneLock.heldByOwner = true;
  await tap('Unlock');
  await screen.findByText('Who is it for?');
});

test('a rebuilt window is locked after a long absence, and knows that it is in front', async () => {
  await launchWithAppLock();
  rebuildWindowAfter(5);
  expect(focusManager.isFocused()).toBe(true);
  await screen.findByText(LOCKED);
});

test("after a rebuilt window, the next user's wallet is not kept under the last user's name", async () => {
  await launchAsNewCustomer({ balanceKobo: 0 });
  const { userId } = useSession.getState();
  rebuildWindowAfter(0);
  await screen.findByText('Wallet balance');
  await act(() => leaveAccount());
  const next = await newCustomer();
  await signIn(next);

  const everythingKept = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await everythingKept()).toContain(next.email));
  expect(await everythingKept()).not.toContain(userId);
});
