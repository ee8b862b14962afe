import { act, screen, waitFor } from '@testing-library/react-native';
import { leaveAccount } from '../../mobile/src/hooks/account';
import { tray } from '../fakes/native/@notifee+react-native.ts';
import { setConnected } from '../fakes/native/expo-network.ts';
import { pushState, receivePush } from '../fakes/native/expo-notifications.ts';
import { pushTokensOf } from '../support/pushes.ts';
import {
  appAtRest,
  coldStart,
  launchOnNewPhone,
  pushFromElsewhere,
  requestsDuring,
  titlesShown,
} from './noticedPhone.tsx';
import { buyAirtime, moveAppTo, signIn, stayAway, tap } from './phone.tsx';

const expectTokens = (customer, tokens) => waitFor(async () => expect(await pushTokensOf(customer)).toEqual(tokens));

test('permission is asked after the first purchase, and a token is sent only when it is new', async () => {
  const customer = await launchOnNewPhone();
  expect([pushState.prompts, await pushTokensOf(customer)]).toEqual([0, []]);
  await buyAirtime(customer);
  await expectTokens(customer, [pushState.token]);
  expect(pushState.prompts).toBe(1);
  await appAtRest();

  const relaunch = () => (coldStart(), screen.findByText('Wallet balance'));
  expect(await requestsDuring(relaunch)).toEqual(['home']);
  expect(await requestsDuring(() => stayAway(0))).toEqual(['home']);

  pushState.token = `renewed-${pushState.token}`;
  moveAppTo('background');
  expect(await requestsDuring(() => act(() => [false, true].forEach(setConnected)))).toEqual([]);
  moveAppTo('active');
  await expectTokens(customer, [pushState.token]);
});

test('a refusal is final, and the list in the app works the same', async () => {
  const customer = await launchOnNewPhone({ answer: 'denied' });
  await buyAirtime(customer);
  await tap('Done');
  await buyAirtime(customer);
  await tap('Done');
  await tap(/^Notifications/);

  await waitFor(() => expect(screen.getAllByText('Airtime delivered')).toHaveLength(2));
  expect([pushState.prompts, await pushTokensOf(customer), titlesShown()]).toEqual([1, [], []]);
});

test('signing out ends the token and clears the tray, and the next sign-in registers again', async () => {
  const customer = await launchOnNewPhone({ permission: 'granted' });
  receivePush(await pushFromElsewhere(customer));
  await waitFor(() => expect(tray.showing).toHaveLength(1));

  await act(() => leaveAccount());
  await expectTokens(customer, []);
  expect(tray.showing).toEqual([]);

  await signIn(customer);
  await expectTokens(customer, [pushState.token]);
});

test('after a sign-out with no signal, the token is withdrawn at the first chance', async () => {
  const customer = await launchOnNewPhone({ permission: 'granted', signal: false });
  const { token } = pushState;
  const noSignal = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(() => leaveAccount());
  await screen.findByText('Create account');
  await appAtRest();
  [noSignal, quiet].forEach((spy) => spy.mockRestore());
  expect([pushState.token, await pushTokensOf(customer)]).toEqual([token, [token]]);

  pushState.signal = true;
  coldStart();
  await waitFor(() => expect(pushState.token).not.toBe(token));
});
