import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import config from '../../mobile/app.config.ts';
import { useSession } from '../../mobile/src/stores/session';
import { tapInTray, tray } from '../fakes/native/@notifee+react-native.ts';
import { phoneLock } from '../fakes/native/expo-local-authentication.ts';
import { pushState, receivePush, tapPush } from '../fakes/native/expo-notifications.ts';
import { newCustomer } from '../support/customer.ts';
import { checkDecoderNow, savedDecoder } from '../support/decoders.ts';
import { receiptNow } from '../support/orders.ts';
import { pushAbout } from '../support/pushes.ts';
import { pushRecorder, waitUntil } from '../support/stack.ts';
import {
  appAtRest,
  coldStart,
  launchOnNewPhone,
  pushFromElsewhere,
  requestsDuring,
  titlesShown,
} from './noticedPhone.tsx';
import { buyAirtime, stayAway, tap } from './phone.tsx';

const ALLOWED = { permission: 'granted' };

const referenceOf = async (customer, push) => (await receiptNow(customer, { id: push.orderId })).reference;

test('a push that comes to an open app is shown once, on our channel, and updates Home', async () => {
  const customer = await launchOnNewPhone(ALLOWED);
  const push = await pushFromElsewhere(customer);
  [push, push, { title: 'From elsewhere', body: 'With no link' }].forEach(receivePush);
  await screen.findByText('₦49,200.00');
  await appAtRest();

  expect(tray.everShown).toMatchObject([{ id: push.link.id, title: push.title, body: push.body }]);
  const [, { defaultChannel, color }] = config.plugins.find(([name]) => name === 'expo-notifications');
  if (Platform.OS === 'android')
    expect(tray.everShown[0].android).toMatchObject({
      channelId: defaultChannel,
      color,
      smallIcon: 'notification_icon',
      pressAction: { launchActivity: 'default' },
    });
});

test('a push that the system showed is not shown again when Home learns of it', async () => {
  await pushFromElsewhere(await launchOnNewPhone(ALLOWED));
  expect(await requestsDuring(() => (stayAway(0), screen.findByText('₦49,200.00')))).toEqual(['home']);
  expect(titlesShown()).toEqual([]);
});

test('a push about the receipt in sight is not shown and costs no request, even if it outruns the reply', async () => {
  const customer = await launchOnNewPhone(ALLOWED);
  const plainFetch = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const reply = await plainFetch(url, options);
    if (!String(url).endsWith('create-order')) return reply;
    receivePush(await waitUntil('it is pushed', async () => (await pushRecorder().messages(customer.id))[0]));
    await pushRecorder().messages(customer.id);
    return reply;
  };
  const asked = await requestsDuring(() => buyAirtime(customer)).finally(() => (globalThis.fetch = plainFetch));
  expect([titlesShown(), asked.filter((name) => name === 'home')]).toEqual([[], ['home']]);
});

test('with no push token, a notice is shown once Home learns of it, unless its receipt is in sight', async () => {
  const customer = await launchOnNewPhone({ ...ALLOWED, token: null });
  expect(await requestsDuring(() => buyAirtime(customer))).not.toContain('newest_unread_notices');
  const { link } = await pushFromElsewhere(customer);
  stayAway(0);
  await waitFor(() => expect(titlesShown()).toHaveLength(1));

  expect(await requestsDuring(() => stayAway(0))).toEqual(['home']);
  expect(tray.everShown).toMatchObject([{ title: 'Airtime delivered', data: link }]);
});

test('a tap opens the receipt and marks the notice read, however the app is reached', async () => {
  const customer = await launchOnNewPhone(ALLOWED);
  const { unreadCount } = await customer.home();
  const ways = [
    ({ link }) => tapInTray({ data: link }),
    ({ link }) => tapInTray({ data: link }, { inFront: false }),
    tapPush,
    (push) => ((pushState.opener = push), coldStart()),
    ({ link }) => ((tray.opener = { data: link }), coldStart()),
  ];
  for (const tapIt of ways) {
    const push = await pushFromElsewhere(customer);
    tapIt(push);
    await screen.findByText(await referenceOf(customer, push));
    await tap('Back');
    await screen.findByText('Wallet balance');
  }
  await appAtRest();
  expect(await customer.home()).toMatchObject({ unreadCount });

  // Android tells of the same tap again when the app is reopened from Recents.
  expect(await requestsDuring(() => (coldStart(), screen.findByText('Wallet balance')))).toEqual(['home']);
}, 120_000);

test('a TV reminder shows its nickname as written, and opens the decoder', async () => {
  const customer = await launchOnNewPhone(ALLOWED);
  const decoder = await savedDecoder(customer, { dueInDays: 2, nickname: 'Ada <b & co' });
  await checkDecoderNow(decoder);
  receivePush(await pushAbout(customer, decoder));
  const written = Platform.OS === 'android' ? 'Ada &lt;b &amp; co' : 'Ada <b & co';
  await waitFor(() => expect(titlesShown()).toEqual([expect.stringContaining(written)]));

  tapInTray(tray.showing[0]);
  await screen.findByText(/^Change bouquet/);
});

test('a tap waits for the app lock', async () => {
  const customer = await launchOnNewPhone(ALLOWED);
  await useSession.setState({ appLock: true });
  phoneLock.heldByOwner = false;
  pushState.opener = await pushFromElsewhere(customer);
  expect(await requestsDuring(() => (coldStart(), screen.findByText(/^If it will not unlock/)))).toEqual(['home']);

  phoneLock.heldByOwner = true;
  await tap('Unlock');
  await screen.findByText(await referenceOf(customer, pushState.opener));
});

test("another user's push is neither shown nor opened", async () => {
  const strangers = await pushFromElsewhere(await newCustomer({ balanceKobo: 1_000_00 }));
  await launchOnNewPhone(ALLOWED);
  expect(await requestsDuring(() => [receivePush, tapPush].forEach((happen) => happen(strangers)))).toEqual([]);
  expect([titlesShown(), screen.queryByText('Receipt')]).toEqual([[], null]);
});
