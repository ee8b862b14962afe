const BACK_OFF = [
  { untilMs: 20_000, everyMs: 2_000 },
  { untilMs: 60_000, everyMs: 5_000 },
  { untilMs: 5 * 60_000, everyMs: 15_000 },
];
const SLOWEST_MS = 45_000;

let quickenedAt = Date.now();

/** News is likeliest just after the user has paid, or has come back to the app. */
export function quickenPolling(): void {
  quickenedAt = Date.now();
}

export function pollingInterval(): number {
  const waitedMs = Date.now() - quickenedAt;
  return BACK_OFF.find((step) => waitedMs < step.untilMs)?.everyMs ?? SLOWEST_MS;
}
