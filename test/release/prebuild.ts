import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync } from 'node:fs';
import path from 'node:path';

// These arrive as Android archives, so their permissions are copied from the manifests in their public sources.
const FROM_ARCHIVES = {
  'app.notifee': [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ],
  'firebase-messaging': ['ACCESS_NETWORK_STATE', 'WAKE_LOCK', 'com.google.android.c2dm.permission.RECEIVE'],
};

function run(script: string, args: string[], cwd: string, settings = {}): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  return execFileSync('node', [require.resolve(script), ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Generates both native projects in a copy of the app, and gives its folder. */
export function prebuild(settings: Record<string, string>): string {
  mkdirSync('.local', { recursive: true });
  const copy = mkdtempSync(path.resolve('.local/prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path.join('mobile', name), path.join(copy, name), { recursive: true });
  run('expo/bin/cli', ['prebuild', '--no-install'], copy, settings);
  return copy;
}

function libraryManifests(): string[] {
  const linked = (command) =>
    JSON.parse(run('expo/bin/autolinking', [command, '--platform', 'android', '--json'], 'mobile'));
  const projects = [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

/** As Android's build merges them: the app's and every linked library's, less those that the app strikes out. */
export function mergedPermissions(appManifest: string): string[] {
  const tags = [appManifest, ...libraryManifests()].flatMap((xml) => xml.match(/<uses-permission[^>]+>/g) ?? []);
  const nameIn = (tag) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const struckOut = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  const asked = new Set([...tags.map(nameIn), ...Object.values(FROM_ARCHIVES).flat()]);
  return [...asked].filter((name) => !struckOut.includes(name)).sort();
}
