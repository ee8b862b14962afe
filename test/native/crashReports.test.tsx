import Bugsnag from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { amendHome } from '../../mobile/src/api/home';
import { reportCrash, startCrashReports } from '../../mobile/src/device/crashReports';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { startBugsnagServer, stopBugsnagRetries } from './bugsnagServer.ts';
import { launchAsNewCustomer, tap } from './phone.tsx';

const APP_TEST_TIMEOUT_MS = 120_000;
jest.setTimeout(APP_TEST_TIMEOUT_MS);

let server;

beforeAll(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  server = await startBugsnagServer();
});
beforeEach(() => {
  server.requests.length = 0;
});
afterAll(() => {
  server.close();
  stopBugsnagRetries();
});

/** HomeHeader throws during render when `fullName` is null. */
function crashHomeScreen() {
  act(() => amendHome(({ profile }) => ({ profile: { ...profile, fullName: null } })));
}

async function waitForRequest() {
  await waitFor(() => expect(server.requests).toHaveLength(1));
  return server.requests[0];
}

// Must run first: the Bugsnag client is a singleton and cannot be stopped.
test('does not start Bugsnag when the key is empty', () => {
  startCrashReports({ ...server.settings, key: '' });
  reportCrash(new Error('Unreported error'));

  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  beforeAll(() => startCrashReports(server.settings));

  test('disables the NetInfo reachability probe', () => {
    expect(configureNetInfo.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test('reports a render error with the user id as its only user data', async () => {
    await launchAsNewCustomer();
    const { user } = JSON.parse(keychain.get('shikena.v1.tokens').value);

    crashHomeScreen();

    const request = await waitForRequest();
    expect(request).toMatchObject({ path: '/notify', apiKey: server.settings.key });
    expect(request.events[0].user).toEqual({ id: user.id });
    expect(request.events[0].breadcrumbs).toEqual([]);
  });

  test('redacts secrets in an error message', async () => {
    const { email, phone, pin, pinDigest } = await launchAsNewCustomer();
    const { access_token } = JSON.parse(keychain.get('shikena.v1.tokens').value);

    reportCrash(new Error(`Failed: ${access_token}, ${pinDigest()} ${email} PIN ${pin}, code 123 456, to ${phone}`));

    const { message } = (await waitForRequest()).events[0].exceptions[0];
    expect(message.replaceAll('[REDACTED]', '_')).toBe('Failed: _, _ _ PIN _, code _, to _');
  });

  test('redacts secrets in a reported object', async () => {
    const { email, password, phone, fullName } = await launchAsNewCustomer();
    const { access_token } = JSON.parse(keychain.get('shikena.v1.tokens').value);
    const secrets = { email, password, phone, fullName, access_token };

    Bugsnag.notify(secrets);

    const body = JSON.stringify(await waitForRequest());
    expect(Object.values(secrets).filter((secret) => body.includes(secret))).toEqual([]);
  });

  // Must run last: it closes the shared server.
  test('recovers from a render error when Bugsnag is unreachable', async () => {
    await launchAsNewCustomer();
    server.close();

    crashHomeScreen();
    await tap('Start again');

    expect(await screen.findByText('₦5,000.00')).toBeOnTheScreen();
  });
});
