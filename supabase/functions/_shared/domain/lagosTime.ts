// Nigeria keeps UTC+1 all year.
const LAGOS_OFFSET_MS = 60 * 60_000;
const A_DAY_MS = 24 * 60 * 60_000;

type Instant = string | number;

function lagosTimestamp(instant: Instant): string {
  return new Date(new Date(instant).getTime() + LAGOS_OFFSET_MS).toISOString().slice(0, -1);
}

/** A date whose local fields read as a clock in Lagos did, whatever zone this device is set to. For display only. */
export function lagosClock(instant: Instant): Date {
  return new Date(lagosTimestamp(instant));
}

/** `2027-01-31`. */
export function lagosDay(instant: Instant): string {
  return lagosTimestamp(instant).slice(0, 10);
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / A_DAY_MS;
}
