import { setImmediate } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { reportCrash, startCrashReports } from '../../mobile/src/device/crashReports';
import { setConnected } from '../fakes/native/expo-network.ts';
import { startBugsnagServer, stopBugsnagRetries } from './bugsnagServer.ts';

let server;

beforeAll(async () => {
  server = await startBugsnagServer();
  startCrashReports(server.settings);
  // The initial network state resolves asynchronously.
  await setImmediate();
});
afterAll(() => {
  server.close();
  stopBugsnagRetries();
});

test('discards an error reported while the device is offline', async () => {
  setConnected(false);
  reportCrash(new Error('Offline error'));
  await setImmediate();
  setConnected(true);
  reportCrash(new Error('Online error'));

  const getMessages = () => server.requests.map(({ events }) => events[0].exceptions[0].message);
  await waitFor(() => expect(getMessages()).toContain('Online error'));
  expect(getMessages()).toEqual(['Online error']);
});
