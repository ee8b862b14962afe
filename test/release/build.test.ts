import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_CUSTOMER } from '../../dev/testLogins.ts';
import { SAMPLE_BOOK } from '../fakes/contacts/sampleBook.ts';
import { npmRun } from './npmRun.ts';

const SETTINGS = {
  EXPO_PUBLIC_SUPABASE_URL: 'https://release-check.invalid',
  EXPO_PUBLIC_SUPABASE_KEY: 'key-of-the-release-check',
};

test.each(Object.keys(SETTINGS))('a build without %s fails by that name', async (name) => {
  await expect(npmRun('build', [], { ...SETTINGS, [name]: '' })).rejects.toThrow(`Set ${name} in`);
});

describe('the release bundles', () => {
  let out: string;

  beforeAll(async () => {
    out = mkdtempSync(path.join(tmpdir(), 'shikena-release-'));
    await npmRun('build', ['--out', out], SETTINGS);
  }, 600_000);

  afterAll(() => rmSync(out, { recursive: true }));

  describe.each([
    ['android', 'phone'],
    ['ios', 'phone'],
    ['web', 'web'],
  ])('for %s', (platform, exportName) => {
    function bundleHolds(text: string) {
      const folder = path.join(out, exportName, '_expo/static/js', platform);
      return readdirSync(folder).some((file) => readFileSync(path.join(folder, file)).includes(text));
    }

    test('carry the URL and key from settings', () => {
      expect(Object.values(SETTINGS).filter(bundleHolds)).toEqual(Object.values(SETTINGS));
    });

    test('carry neither the fake address book nor its sample contacts', () => {
      // Hermes stores other text as UTF-16, where this search would miss it. Short names could occur by chance.
      const names = SAMPLE_BOOK.map(({ name }) => name ?? '').filter((name) => /^[ -~]{10,}$/.test(name));
      expect(names.length).toBeGreaterThan(5);
      expect(['fakeContacts', ...names].filter(bundleHolds)).toEqual([]);
      expect(bundleHolds('ExpoContactsNext')).toBe(platform !== 'web');
    });

    test('carry no test login', () => {
      expect([SAMPLE_CUSTOMER.email, SAMPLE_CUSTOMER.password].filter(bundleHolds)).toEqual([]);
    });
  });
});
