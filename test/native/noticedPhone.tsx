import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { queryClient } from '../../mobile/src/api/queryClient';
import { openNoticeInbox, useNoticeInbox } from '../../mobile/src/stores/noticeInbox';
import { usePreferences } from '../../mobile/src/stores/preferences';
import { useDoor } from '../../mobile/src/stores/session';
import { tray } from '../fakes/native/@notifee+react-native.ts';
import { newPushState, pushState } from '../fakes/native/expo-notifications.ts';
import { buySample } from '../support/purchases.ts';
import { pushAbout } from '../support/pushes.ts';
import { launchAsNewCustomer } from './phone.tsx';
import '../../mobile/index.ts';

export async function appAtRest(): Promise<void> {
  await act(async () => {});
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await act(async () => {});
}

/** A phone that the app is new to, with these differences. */
export async function launchOnNewPhone(differences = {}) {
  Object.assign(pushState, newPushState(), differences);
  Object.assign(tray, { showing: [], everShown: [], channels: new Map(), opener: null });
  useNoticeInbox.setState(useNoticeInbox.getInitialState());
  await usePreferences.setState(usePreferences.getInitialState());
  const customer = await launchAsNewCustomer({ balanceKobo: 50_000_00 });
  await appAtRest();
  return customer;
}

export function coldStart(): void {
  screen.unmount();
  useDoor.setState(useDoor.getInitialState());
  openNoticeInbox();
  render(<App />);
}

/** The push about a purchase that was made on another phone. */
export async function pushFromElsewhere(customer) {
  return pushAbout(customer, await buySample(customer, 'airtime'));
}

export const titlesShown = () => tray.everShown.map(({ title }) => title);

/** The last word of each address that was asked for meanwhile. */
export async function requestsDuring(steps) {
  const requests = jest.spyOn(globalThis, 'fetch');
  await steps();
  await appAtRest();
  const asked = requests.mock.calls.map(([url]) => String(url).split('/').pop());
  requests.mockRestore();
  return asked;
}
