import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mergedPermissions, prebuild } from './prebuild.ts';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Shikena';

const folders = [];
let project;
beforeAll(() => {
  project = prebuild({ GOOGLE_SERVICES_FILE: '' });
  folders.push(project);
}, 180_000);
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

const textOf = (file, folder = project) => readFileSync(path.join(folder, file), 'utf8');
const missingAmong = (folder, files) => files.filter((file) => !existsSync(path.join(project, folder, file)));

describe('the Android project', () => {
  const manifest = () => textOf(`${ANDROID}/AndroidManifest.xml`);

  test('has our name, id and scheme', () => {
    expect(textOf(`${ANDROID}/res/values/strings.xml`)).toContain('<string name="app_name">Shikena</string>');
    expect(textOf('android/app/build.gradle')).toContain("applicationId 'ng.shikena.app'");
    expect(manifest()).toContain('<data android:scheme="shikena"/>');
  });

  test('has the launcher, splash and notice icons, and gives pushes our icon and channel', () => {
    const launcher = ['', '_foreground', '_monochrome'].map((layer) => `mipmap-xxxhdpi/ic_launcher${layer}.webp`);
    const others = ['drawable-xxxhdpi/splashscreen_logo.png', 'drawable-xxxhdpi/notification_icon.png'];
    expect(missingAmong(`${ANDROID}/res`, [...launcher, ...others])).toEqual([]);
    expect(manifest()).toContain('messaging.default_notification_icon" android:resource="@drawable/notification_icon"');
    expect(manifest()).toContain('messaging.default_notification_channel_id" android:value="wallet"');
  });

  test('ends up with exactly these permissions', () => {
    expect(mergedPermissions(manifest())).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test.each([
    ['backs nothing up', 'allowBackup="false"'],
    ['hands no sign-in to a new phone', 'dataExtractionRules="@xml/secure_store_data_extraction_rules"'],
    ['sends nothing in the clear', 'usesCleartextTraffic="false"'],
    ['reports where the keyboard is', 'windowSoftInputMode="adjustResize"'],
    ['leaves Back to the navigator', 'enableOnBackInvokedCallback="false"'],
  ])('%s', (_, attribute) => {
    expect(manifest()).toContain(`android:${attribute}`);
  });

  test("can find Notifee's core", () => {
    const [{ url }] = JSON.parse(textOf('android/gradle.properties').match(/^android.extraMavenRepos=(.+)$/m)[1]);
    expect(existsSync(path.resolve('mobile/android/app', url, 'app/notifee/core'))).toBe(true);
  });

  test("takes Google's services only from settings", () => {
    const settings = mkdtempSync(path.join(tmpdir(), 'shikena-settings-'));
    const file = path.join(settings, 'google-services.json');
    writeFileSync(file, '{"client":[]}');
    const withPush = prebuild({ GOOGLE_SERVICES_FILE: file });
    folders.push(settings, withPush);

    expect(textOf('android/app/google-services.json', withPush)).toBe('{"client":[]}');
    expect(textOf('android/app/build.gradle', withPush)).toContain('google-services');
    expect(textOf('android/app/build.gradle')).not.toContain('google-services');
  }, 180_000);
});

describe('the iOS project', () => {
  const plist = () => textOf(`${IOS}/Info.plist`).replace(/>\s+</g, '><');

  test('has our name, id, scheme and icon, and may receive pushes', () => {
    expect(plist()).toContain('<key>CFBundleDisplayName</key><string>Shikena</string>');
    expect(plist()).toContain('<key>CFBundleURLSchemes</key><array><string>shikena</string>');
    expect(textOf(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?ng\.shikena\.app"?;/);
    expect(missingAmong(IOS, ['Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'])).toEqual([]);
    expect(textOf(`${IOS}/Shikena.entitlements`).match(/(?<=<key>).+(?=<\/key>)/g)).toEqual(['aps-environment']);
  });

  test('asks for contacts and Face ID alone, and says why', () => {
    const reasons = [...plist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.+?)<\/string>/g)];
    expect(Object.fromEntries(reasons.map(([, ability, reason]) => [ability, reason]))).toEqual({
      Contacts: expect.stringMatching(
        /^Shikena reads names and numbers .* airtime or data\. Only the number that you pick leaves your phone\.$/,
      ),
      FaceID: 'Shikena uses Face ID to unlock your wallet.',
    });
  });

  test('sends nothing to the internet in the clear', () => {
    expect(plist()).toContain(
      '<dict><key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><true/></dict>',
    );
  });
});
