import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';

/** Starts a loopback server that records each request in `requests`. `settings` points the Bugsnag client at it. */
export async function startBugsnagServer() {
  // Native functions that only the Bugsnag client calls.
  Object.assign(jest.requireMock('expo-secure-store'), { getItem: () => null, setItem: () => {} });
  Object.assign(jest.requireMock('expo-crypto'), { CryptoDigestAlgorithm: {}, digestStringAsync: async () => 'sum' });

  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, ...(await json(request)) });
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    requests,
    settings: { key: '0123456789abcdef0123456789abcdef', notifyUrl: `${url}/notify`, sessionsUrl: `${url}/sessions` },
    close: () => server.close(),
  };
}

/** The client clears its retry timer only when NetInfo reports `isConnected: false`. */
export function stopBugsnagRetries() {
  for (const [listener] of addNetInfoListener.mock.calls) listener({ isConnected: false });
}
