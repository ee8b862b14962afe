import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ng.shikena.app';
// Both stores want a higher one with each upload.
const BUILD_NUMBER = 1;
const DEEP_EMERALD = '#064e3b';
const EMERALD = '#047857';
// As seen from android/app. Notifee adds it too late for a build that configures its projects on demand, as Expo's does.
const NOTIFEE_LIBRARIES = '../../../node_modules/@notifee/react-native/android/libs';

// Libraries ask for these on behalf of features that we do not use.
const UNUSED_PERMISSIONS = [
  'android.permission.WRITE_CONTACTS',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

// expo-notifications brings ShortcutBadger, to put a count on the app's icon. We set none.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Shikena',
  slug: 'shikena',
  scheme: 'shikena',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Local networking lets a development build reach Metro. It opens no address on the internet.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DEEP_EMERALD,
    },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...BADGE_PERMISSIONS],
  },
  web: { favicon: './assets/favicon.png', output: 'single', lang: 'en-NG' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: false, extraMavenRepos: [NOTIFEE_LIBRARIES] } }],
    ['expo-local-authentication', { faceIDPermission: 'Shikena uses Face ID to unlock your wallet.' }],
    ['expo-notifications', { icon: './assets/notice-icon.png', color: EMERALD, defaultChannel: 'wallet' }],
    // Also keeps the sign-in out of a phone-to-phone transfer, which `allowBackup` does not govern.
    'expo-secure-store',
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: DEEP_EMERALD }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Shikena reads names and numbers so that you can pick who gets airtime or data. Only the number that you pick leaves your phone.',
      },
    ],
  ],
};

export default config;
