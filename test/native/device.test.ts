import { readdirSync } from 'node:fs';
import Bugsnag from '@bugsnag/expo';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Linking, Platform } from 'react-native';
import { tray } from '../fakes/native/@notifee+react-native.ts';
import { phoneLock } from '../fakes/native/expo-local-authentication.ts';
import { setConnected } from '../fakes/native/expo-network.ts';
import { pushState } from '../fakes/native/expo-notifications.ts';
import { picturesBlocked } from '../fakes/native/expo-screen-capture.ts';
import { keychain } from '../fakes/native/expo-secure-store.ts';
import { sharedFiles } from '../fakes/native/expo-sharing.ts';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const FILES = readdirSync('mobile/src/device').map((file) => file.replace(/\.tsx?$/, ''));
const WEB_TWINS = FILES.filter((name) => name.endsWith('.web'));

const load = (name) => jest.requireActual(`../../mobile/src/device/${name}`);
const namesIn = (module) => Object.keys(module).sort();

const EXERCISES = {
  async browser({ openInBrowser }) {
    await openInBrowser('https://pay.example/1');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.example/1');
    openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
    await expect(openInBrowser('https://pay.example/2')).rejects.toThrow('No matching browser');
  },
  async clipboard({ copyText }) {
    expect([await copyText('0111'), setStringAsync.mock.calls]).toEqual([true, [['0111']]]);
  },
  colourScheme({ colourPhoneParts }) {
    const told = jest.spyOn(Appearance, 'setColorScheme');
    ['dark', 'system'].forEach(colourPhoneParts);
    expect(told.mock.calls).toEqual([['dark'], ['unspecified']]);
  },
  async contacts({ checkContactsAccess, requestContactsAccess, readContactsPage }) {
    expect([await checkContactsAccess(), await requestContactsAccess()]).toEqual(['unasked', 'all']);
    expect(await readContactsPage({ offset: 0, limit: 2 })).toHaveLength(2);
  },
  crashReports({ startCrashReports }) {
    for (const key of ['', 'a-key']) startCrashReports({ key, notifyUrl: '', sessionsUrl: '' });
    expect(Bugsnag.start.mock.calls).toMatchObject([[{ apiKey: 'a-key' }]]);
  },
  foreground({ watchForeground }) {
    const told = [];
    watchForeground((inFront) => told.push(inFront));
    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(told).toEqual([true, false, true]);
  },
  async mailApp({ writeEmailTo }) {
    await writeEmailTo('help@example.com');
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
  },
  async network({ watchNetwork }) {
    const told = [];
    const stop = watchNetwork((connected) => told.push(connected));
    await Promise.resolve();
    setConnected(false);
    stop();
    setConnected(true);
    expect(told).toEqual([true, false]);
  },
  async noNotices({ NO_NOTICES }) {
    expect([await NO_NOTICES.areAllowed(), await NO_NOTICES.pushToken()]).toEqual([false, null]);
  },
  notices({ notices }) {
    expect(notices).toEqual({ ...load('noticeTray'), ...load('push') });
  },
  async noticeTray({ showInTray, clearTray }) {
    await showInTray({ title: 'Order refunded', body: '₦500 is back.', link: { id: '1', kind: 'order' } });
    expect(tray.showing).toMatchObject([{ id: '1', title: 'Order refunded', body: '₦500 is back.' }]);
    await clearTray();
    expect(tray.showing).toEqual([]);
  },
  async phoneLock({ phoneHasLock, passesPhoneLock }) {
    phoneLock.heldByOwner = false;
    expect([await phoneHasLock(), await passesPhoneLock('Unlock')]).toEqual([true, false]);
  },
  async push({ pushToken }) {
    expect(await pushToken()).toEqual({ platform: Platform.OS, value: pushState.token });
    pushState.token = null;
    expect(await pushToken()).toBeNull();
  },
  randomId({ randomId }) {
    expect(randomId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  },
  screenPrivacy({ holdScreenPrivate }) {
    const [releaseFirst, releaseSecond] = [holdScreenPrivate(), holdScreenPrivate()];
    releaseFirst();
    expect(picturesBlocked()).toEqual({ screenshots: true, appSwitcher: true });
    releaseSecond();
    expect(picturesBlocked()).toEqual({ screenshots: false, appSwitcher: false });
  },
  async secrets({ secretStorage }) {
    await secretStorage.setItem('name', 'value');
    expect([await secretStorage.getItem('name'), keychain.size]).toEqual(['value', 1]);
    await secretStorage.removeItem('name');
    expect(keychain.size).toBe(0);
  },
  async sharing({ sharePicture }) {
    await sharePicture({}, 'receipt');
    expect(sharedFiles).toEqual(['file:///cache/receipt.png']);
  },
  async storage({ plainStorage, storageKey }) {
    await plainStorage.setItem(storageKey('cache', 'ada'), 'hers');
    const keptFor = (user) => plainStorage.getItem(storageKey('cache', user));
    expect([await keptFor('ada'), await keptFor('musa')]).toEqual(['hers', null]);
  },
};

test('no file in device/ is left out', () => {
  expect(namesIn(EXERCISES)).toEqual(FILES.filter((name) => !WEB_TWINS.includes(name)).sort());
});

test.each(Object.entries(EXERCISES))('device/%s does its job', (name, exercise) => exercise(load(name)));

test.each(WEB_TWINS)("device/%s offers what the phone's file does", (twin) => {
  expect(namesIn(load(twin))).toEqual(namesIn(load(twin.replace('.web', ''))));
});
