import { execFileSync } from 'node:child_process';

let generated;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  generated = JSON.parse(execFileSync('node', args, { cwd: 'mobile', env, encoding: 'utf8' }))._internal.modResults;
});

test('the Android manifest asks to read contacts, and strikes out writing them', () => {
  const permissions = generated.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const nameOf = (permission) => permission['android:name'];
  const aboutContacts = permissions.filter((permission) => /CONTACTS|ACCOUNTS/.test(nameOf(permission)));
  expect(
    Object.fromEntries(aboutContacts.map((permission) => [nameOf(permission), permission['tools:node']])),
  ).toStrictEqual({
    'android.permission.READ_CONTACTS': undefined,
    'android.permission.WRITE_CONTACTS': 'remove',
  });
});

test('the iOS plist says what is read, why, and what leaves the phone', () => {
  expect(generated.ios.infoPlist.NSContactsUsageDescription).toMatch(
    /^Shikena reads names and numbers .* airtime or data\. Only the number that you pick leaves your phone\.$/,
  );
});
