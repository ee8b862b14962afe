import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import Bugsnag from '@bugsnag/expo';
import { addEventListener as watchConnection, configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { amendHome } from '../../mobile/src/api/home';
import { reportCrash, startCrashReports } from '../../mobile/src/device/crashReports';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { launchAsNewCustomer, tap } from './phone.tsx';

const KEY = '0123456789abcdef0123456789abcdef';

const received = [];
const bugsnag = createServer(async (request, response) => {
  received.push({ path: request.url, ...(await json(request)) });
  response.end();
});

beforeAll(async () => {
  await new Promise((listening) => bugsnag.listen(0, '127.0.0.1', listening));
  // Only Bugsnag calls these.
  Object.assign(jest.requireMock('expo-secure-store'), { getItem: () => null, setItem: () => {} });
  Object.assign(jest.requireMock('expo-crypto'), { CryptoDigestAlgorithm: {}, digestStringAsync: async () => 'sum' });
});
afterAll(() => {
  bugsnag.close();
  // Bugsnag's retry timer stops only when the connection goes.
  for (const [listener] of watchConnection.mock.calls) listener({ isConnected: false });
});

async function crashHomeAndGoOn() {
  act(() => amendHome(({ profile }) => ({ profile: { ...profile, fullName: null } })));
  await tap('Start again');
  await screen.findByText('₦5,000.00');
}

test('a crash offers a way on whether Bugsnag is unset, listening or gone, and names the user by id alone', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const url = `http://127.0.0.1:${bugsnag.address().port}`;
  const addresses = { notifyUrl: `${url}/notify`, sessionsUrl: `${url}/sessions` };
  startCrashReports({ key: '', ...addresses });
  reportCrash(new Error('Nobody hears this'));
  expect(Bugsnag.isStarted()).toBe(false);

  startCrashReports({ key: KEY, ...addresses });
  expect(configureNetInfo.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const { email, password, phone, fullName, pin, pinDigest } = await launchAsNewCustomer();
  const { access_token, user } = JSON.parse(keychain.get('shikena.v1.tokens').value);
  await crashHomeAndGoOn();
  reportCrash(new Error(`Failed: ${access_token}, ${pinDigest()} ${email} PIN ${pin}, code 123 456, to ${phone}`));
  Bugsnag.notify({ email, password, pin });
  await waitFor(() => expect(received).toHaveLength(3));

  const events = received.map(({ events: [event] }) => event);
  expect(received.map(({ path, apiKey }) => [path, apiKey])).toEqual(Array(3).fill(['/notify', KEY]));
  expect(events.map((event) => [event.user, event.breadcrumbs])).toEqual(Array(3).fill([{ id: user.id }, []]));
  expect(events.map(({ exceptions }) => exceptions[0].message.replaceAll('[REDACTED]', '_'))).toContain(
    'Failed: _, _ _ PIN _, code _, to _',
  );
  const sent = JSON.stringify(received);
  expect([email, password, phone, fullName, access_token].filter((secret) => sent.includes(secret))).toEqual([]);

  bugsnag.close();
  await crashHomeAndGoOn();
}, 120_000);
