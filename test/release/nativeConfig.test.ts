import { execFileSync } from 'node:child_process';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const generated = execFileSync('expo', ['config', '--type', 'introspect', '--json'], { cwd: 'mobile', env });
const { android, ios } = JSON.parse(generated.toString())._internal.modResults;

test('Android backs nothing up and sends nothing in the clear', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:usesCleartextTraffic': 'false',
  });
});

test('iOS sends nothing to the internet in the clear, and says why it wants Face ID', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(ios.infoPlist.NSFaceIDUsageDescription).toBe('Shikena uses Face ID to unlock your wallet.');
});
