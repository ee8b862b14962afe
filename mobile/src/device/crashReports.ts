import Bugsnag, { type Event } from '@bugsnag/expo';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { watchNetwork } from './network';

/** The two addresses are for a Bugsnag of one's own. Left empty, reports go to the hosted one. */
export type CrashReportSettings = { key: string; notifyUrl: string; sessionsUrl: string };

// Access tokens, PIN digests, emails, and runs of digits: PINs, codes, phone and meter numbers.
const PRIVATE_TEXT = /eyJ[\w.-]+|\$2b\$\S+|\S+@\S+|\d(?:[ -]?\d){3,}/g;
const PRIVATE_KEYS = /password|current|pin|token|code|email|phone|name$/i;

function removePrivateText({ errors }: Event): void {
  for (const error of errors) error.errorMessage = error.errorMessage.replace(PRIVATE_TEXT, '[REDACTED]');
}

export function startCrashReports({ key, notifyUrl, sessionsUrl }: CrashReportSettings): void {
  if (!key) return;
  // Bugsnag watches the connection through NetInfo, which would otherwise spend data on probing the internet.
  configureNetInfo({ reachabilityShouldRun: () => false });
  let isConnected = true;
  watchNetwork((connected) => {
    isConnected = connected;
  });
  Bugsnag.start({
    apiKey: key,
    ...((notifyUrl || sessionsUrl) && { endpoints: { notify: notifyUrl, sessions: sessionsUrl } }),
    autoTrackSessions: false,
    // Breadcrumbs would carry logs and request addresses.
    enabledBreadcrumbTypes: [],
    redactedKeys: [PRIVATE_KEYS],
    // A callback that returns false discards the event, which Bugsnag would otherwise queue on disk while offline.
    onError: [() => isConnected, removePrivateText],
    logger: null,
  });
}

export function reportCrashesAs(userId: string | undefined): void {
  if (Bugsnag.isStarted()) Bugsnag.setUser(userId);
}

export function reportCrash(error: Error): void {
  if (!Bugsnag.isStarted()) return;
  Bugsnag.notify(error, (event) => {
    event.severity = 'error';
  });
}
