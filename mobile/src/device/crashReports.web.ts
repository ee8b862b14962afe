import type * as Phone from './crashReports';

// Bugsnag's Expo library cannot load in a browser, so the web build reports nothing.
export const startCrashReports: typeof Phone.startCrashReports = () => {};
export const reportCrashesAs: typeof Phone.reportCrashesAs = () => {};
export const reportCrash: typeof Phone.reportCrash = () => {};
