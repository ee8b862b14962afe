import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOCAL_SUPPORT_EMAIL } from '../../dev/appSettings.ts';
import { SAMPLE_AGENT, SAMPLE_CUSTOMER } from '../../dev/testLogins.ts';
import { SAMPLE_BOOK } from '../fakes/contacts/sampleBook.ts';
import { FAILING_PHONE } from '../fakes/vendor/specialNumbers.ts';
import { androidPayload, MOST_PAYLOAD_MB } from '../support/androidPayload.ts';
import { npmRun } from './npmRun.ts';

const SETTINGS = {
  EXPO_PUBLIC_SUPABASE_URL: 'https://release-check.invalid',
  EXPO_PUBLIC_SUPABASE_KEY: 'key-of-the-release-check',
};

// A release is often built in a shell that also holds the server's secrets.
const SECRET = 'secret-of-the-release-check';
const SERVER_SETTINGS = [
  ...readFileSync('supabase/functions/.env.example', 'utf8').match(/^\w+(?==)/gm),
  'SUPABASE_SECRET_KEYS',
  'SUPABASE_SERVICE_ROLE_KEY',
];

// Hermes stores other text as UTF-16, where a search would miss it. Short names could occur by chance.
const SAMPLE_NAMES = SAMPLE_BOOK.map(({ name }) => name ?? '').filter((name) => /^[ -~]{10,}$/.test(name));

// Node and browsers have these, so no other test would notice. React Native 0.86's Hermes and polyfills do not.
const MISSING_ON_PHONES = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'throwIfAborted',
  'FinalizationRegistry',
  'Segmenter',
  'PluralRules',
  'ListFormat',
  'RelativeTimeFormat',
];

test.each(Object.keys(SETTINGS))('a build without %s fails by that name', async (name) => {
  await expect(npmRun('build', [], { ...SETTINGS, [name]: '' })).rejects.toThrow(`Set ${name} in`);
});

test.each([
  ['a secret key', 'sb_secret_of-the-release-check'],
  ['a legacy service key', `e30.${Buffer.from('{"role":"service_role"}').toString('base64url')}.signature`],
])('a build with %s in place of the publishable one is refused', async (_, key) => {
  await expect(npmRun('build', [], { ...SETTINGS, EXPO_PUBLIC_SUPABASE_KEY: key })).rejects.toThrow('a secret key');
});

describe('the release bundles', () => {
  let out: string;

  beforeAll(async () => {
    out = mkdtempSync(path.join(tmpdir(), 'shikena-release-'));
    await npmRun('build', ['--out', out], {
      ...SETTINGS,
      // A run that also starts a stack has set the local one.
      EXPO_PUBLIC_SUPPORT_EMAIL: '',
      ...Object.fromEntries(SERVER_SETTINGS.map((name) => [name, SECRET])),
    });
  }, 600_000);

  afterAll(() => rmSync(out, { recursive: true }));

  test('for Android stay within their size', () => {
    expect(androidPayload(path.join(out, 'phone')).wholeMb).toBeLessThanOrEqual(MOST_PAYLOAD_MB);
  });

  function textIn(folder: string): string {
    return readdirSync(path.join(out, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((file) => readFileSync(path.join(file.parentPath, file.name), 'latin1'))
      .join();
  }

  describe.each([
    ['android', 'phone/_expo/static/js/android'],
    ['ios', 'phone/_expo/static/js/ios'],
    ['web', 'web'],
    ['the console', 'console'],
  ])('for %s', (_, folder) => {
    const isPhone = folder.startsWith('phone');

    function heldAmong(texts: string[]): string[] {
      const everything = textIn(folder);
      return texts.filter((text) => everything.includes(text));
    }

    test('carry the URL and key from settings', () => {
      expect(heldAmong(Object.values(SETTINGS))).toEqual(Object.values(SETTINGS));
    });

    test('carry no fake and no sample data', () => {
      expect(SAMPLE_NAMES.length).toBeGreaterThan(5);
      const ofFakes = ['fakeContacts', 'newPushState', 'tapInTray', '-fake-', '/control/', FAILING_PHONE];
      expect(heldAmong([...ofFakes, ...SAMPLE_NAMES, LOCAL_SUPPORT_EMAIL])).toEqual([]);
    });

    test('carry the real native modules only on a phone', () => {
      const modules = ['ExpoContactsNext', 'NotifeeApiModule', 'ExpoPushTokenManager'];
      expect(heldAmong(modules)).toEqual(isPhone ? modules : []);
    });

    test('carry no test login', () => {
      const logins = [SAMPLE_CUSTOMER, SAMPLE_AGENT].flatMap(({ email, password }) => [email, password]);
      expect(heldAmong(logins)).toEqual([]);
    });

    test("carry none of the server's secrets, by value or by name", () => {
      expect(heldAmong([SECRET, ...SERVER_SETTINGS])).toEqual([]);
    });

    if (isPhone) {
      test('name no JavaScript that the phone lacks', () => {
        expect(heldAmong(MISSING_ON_PHONES)).toEqual([]);
      });
    }
  });
});
