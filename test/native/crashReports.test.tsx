import Bugsnag from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { amendHome } from '../../mobile/src/api/home';
import { reportCrash, startCrashReports } from '../../mobile/src/device/crashReports';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { startBugsnagServer, stopBugsnagRetries } from './bugsnagServer.ts';
import { launchAsNewCustomer, tap } from './phone.tsx';

let server;

beforeAll(async () => {
  server = await startBugsnagServer();
});
afterAll(() => {
  server.close();
  stopBugsnagRetries();
});

async function crashHomeAndGoOn() {
  act(() => amendHome(({ profile }) => ({ profile: { ...profile, fullName: null } })));
  await tap('Start again');
  await screen.findByText('₦5,000.00');
}

test('a crash offers a way on whether Bugsnag is unset, listening or gone, and names the user by id alone', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { requests, settings } = server;
  startCrashReports({ ...settings, key: '' });
  reportCrash(new Error('Nobody hears this'));
  expect(Bugsnag.isStarted()).toBe(false);

  startCrashReports(settings);
  expect(configureNetInfo.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const { email, password, phone, fullName, pin, pinDigest } = await launchAsNewCustomer();
  const { access_token, user } = JSON.parse(keychain.get('shikena.v1.tokens').value);
  await crashHomeAndGoOn();
  reportCrash(new Error(`Failed: ${access_token}, ${pinDigest()} ${email} PIN ${pin}, code 123 456, to ${phone}`));
  Bugsnag.notify({ email, password, pin });
  await waitFor(() => expect(requests).toHaveLength(3));

  const events = requests.map(({ events: [event] }) => event);
  expect(requests.map(({ path, apiKey }) => [path, apiKey])).toEqual(Array(3).fill(['/notify', settings.key]));
  expect(events.map((event) => [event.user, event.breadcrumbs])).toEqual(Array(3).fill([{ id: user.id }, []]));
  expect(events.map(({ exceptions }) => exceptions[0].message.replaceAll('[REDACTED]', '_'))).toContain(
    'Failed: _, _ _ PIN _, code _, to _',
  );
  const sent = JSON.stringify(requests);
  expect([email, password, phone, fullName, access_token].filter((secret) => sent.includes(secret))).toEqual([]);

  server.close();
  await crashHomeAndGoOn();
}, 120_000);
