import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { useDoor } from '../../mobile/src/stores/session';
import { phoneLock, SecurityLevel } from '../fakes/native/expo-local-authentication.ts';
import { picturesBlocked } from '../fakes/native/expo-screen-capture.ts';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from '../fakes/native/expo-secure-store.ts';
import { newCustomer } from '../support/customer.ts';
import { lastEmailedCode } from '../support/mail.ts';
import { randomPhone } from '../support/random.ts';
import { sql } from '../support/sql.ts';
import { enterPin, fill, launchAsNewCustomer, stayAway, tap } from './phone.tsx';

const LOCKED = 'Shikena is locked';

function expectPicturesBlocked(blocked) {
  return waitFor(() => expect(picturesBlocked()).toEqual({ screenshots: blocked, appSwitcher: blocked }));
}

const routesInTheStack = () => screen.UNSAFE_root.findAll(({ props }) => props.route).map(({ props }) => props.route);

beforeEach(() => void Object.assign(phoneLock, { level: SecurityLevel.SECRET, heldByOwner: true }));

test('secrets stay out of pictures, plain storage, logs and routes, and sign-out leaves nothing', async () => {
  const logs = ['log', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  const { email, pin, pinDigest } = await newCustomer({ balanceKobo: 500_00 });
  const password = 'a brand new password';
  render(<App />);
  await tap('Sign in');
  await expectPicturesBlocked(true);
  await fill('Email', email);
  await tap('Forgot password?');
  await tap('Send code');
  const code = await lastEmailedCode(email);
  await fill('6-digit code', code);
  const routes = routesInTheStack();
  await fill('New password', password);
  await expectPicturesBlocked(true);
  routes.push(...routesInTheStack());
  await tap('Save password');
  await tap('Airtime');
  await fill('Phone number', randomPhone());
  await fill('Amount', '100');
  await tap('Continue');
  await screen.findByText(/^Enter your PIN/);
  await expectPicturesBlocked(true);
  await enterPin(pin);
  await screen.findByText('Airtime delivered');
  await expectPicturesBlocked(false);

  const tokens = keychain.get('shikena.v1.tokens');
  const { access_token, refresh_token, user } = JSON.parse(tokens.value);
  expect(tokens.options).toEqual({ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  const logged = logs.flatMap(({ mock }) => mock.calls.flat().map(String));
  const exposed = JSON.stringify([AsyncStorage.setItem.mock.calls, logged, routes, routesInTheStack()]);
  expect(exposed).toContain('EnterCode');
  expect([password, pinDigest(), access_token, refresh_token].filter((secret) => exposed.includes(secret))).toEqual([]);
  expect(exposed).not.toMatch(new RegExp(`[" ](${pin}|${code})\\b`));

  await tap('Done');
  await tap('Your account');
  await tap('Remove your details from this phone');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Create account');
  await waitFor(async () => expect(await sql('select from auth.sessions where user_id = $1', [user.id])).toEqual([]));
  await waitFor(async () =>
    expect(JSON.stringify([...keychain, await AsyncStorage.getAllKeys()])).not.toContain(user.id),
  );
}, 120_000);

test('the app lock asks at launch and after 5 minutes away, and only the owner can switch it', async () => {
  await launchAsNewCustomer({ balanceKobo: 0 });
  phoneLock.level = SecurityLevel.NONE;
  await tap('Your account');
  await screen.findByText('Reset PIN');
  stayAway(6);
  await act(async () => {});
  expect(screen.queryByText(/^App lock|is locked/)).toBeNull();

  phoneLock.level = SecurityLevel.SECRET;
  stayAway(1);
  await tap(/^App lock/, 'switch');
  await screen.findByRole('switch', { checked: true });
  phoneLock.heldByOwner = false;
  await tap(/^App lock/, 'switch');
  stayAway(4.9);
  expect(screen.queryByText(LOCKED)).toBeNull();

  for (const minutes of [5, -60]) {
    phoneLock.heldByOwner = false;
    stayAway(minutes);
    await screen.findByText(/^If it will not unlock/);
    expect(screen.queryByText('Reset PIN')).toBeNull();
    phoneLock.heldByOwner = true;
    await tap('Unlock');
    await screen.findByText('Reset PIN');
  }

  screen.unmount();
  useDoor.setState(useDoor.getInitialState());
  phoneLock.heldByOwner = false;
  render(<App />);
  await screen.findByText(LOCKED);
  expect(screen.queryByText('Wallet balance')).toBeNull();
}, 120_000);
