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

async function launchWithSession() {
  const customer = await launchAsNewCustomer();
  const { access_token, user } = JSON.parse(keychain.get('shikena.v1.tokens').value);
  return { ...customer, accessToken: access_token, authUserId: user.id };
}

function reportMessageWithSecrets({ accessToken, pinDigest, email, pin, phone }) {
  reportCrash(new Error(`Failed: ${accessToken}, ${pinDigest()} ${email} PIN ${pin}, code 123 456, to ${phone}`));
}

function reportObjectWithSecrets({ email, password, pin, phone, fullName, accessToken }) {
  Bugsnag.notify({ email, password, pin, phone, fullName, accessToken });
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

  describe.each([
    ['a render error', crashHomeScreen],
    ['an error message with secrets', reportMessageWithSecrets],
    ['an object with secrets', reportObjectWithSecrets],
  ])('the report of %s', (_, triggerReport) => {
    let customer;
    let request;

    beforeEach(async () => {
      customer = await launchWithSession();
      triggerReport(customer);
      request = await waitForRequest();
    });

    test('goes to the notify endpoint with the user id and no breadcrumbs', () => {
      expect(request).toMatchObject({ path: '/notify', apiKey: server.settings.key });
      expect(request.events[0].user).toEqual({ id: customer.authUserId });
      expect(request.events[0].breadcrumbs).toEqual([]);
    });

    test('contains no secret or personal data', () => {
      const { email, password, phone, fullName, accessToken } = customer;
      const body = JSON.stringify(request);
      expect([email, password, phone, fullName, accessToken].filter((secret) => body.includes(secret))).toEqual([]);
    });
  });

  test('redacts secrets in an error message', async () => {
    reportMessageWithSecrets(await launchWithSession());

    const { message } = (await waitForRequest()).events[0].exceptions[0];
    expect(message.replaceAll('[REDACTED]', '_')).toBe('Failed: _, _ _ PIN _, code _, to _');
  });

  test('recovers from a render error when Bugsnag is reachable', async () => {
    await launchAsNewCustomer();

    crashHomeScreen();
    await waitForRequest();
    await tap('Start again');

    expect(await screen.findByText('₦5,000.00')).toBeOnTheScreen();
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
