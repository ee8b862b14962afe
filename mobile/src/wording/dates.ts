import { daysBetween, lagosClock, lagosDay } from '@shikena/domain/lagosTime';
import { format } from 'date-fns/format';
import { counted } from './counted';

type Instant = string | number;

/** `2:05 PM`. Every time is Lagos time, so a receipt reads the same on any phone. */
export function timeText(instant: Instant): string {
  return format(lagosClock(instant), 'h:mm a');
}

/** `7 Jan 2027`. */
export function dateText(instant: Instant): string {
  return format(lagosClock(instant), 'd MMM yyyy');
}

/** `7 Jan`. */
export function shortDateText(instant: Instant): string {
  return format(lagosClock(instant), 'd MMM');
}

/** Formats `instant` relative to `today`: `Today`, `Yesterday` or `5 Jan 2027`. */
export function formatRelativeDate(instant: Instant, today: string = lagosDay(Date.now())): string {
  const daysAgo = daysBetween(lagosDay(instant), today);
  return ['Tomorrow', 'Today', 'Yesterday'][daysAgo + 1] ?? dateText(instant);
}

/** `Today, 2:05 PM`. */
export function formatRelativeDateTime(instant: Instant, today?: string): string {
  return `${formatRelativeDate(instant, today)}, ${timeText(instant)}`;
}

/** Returns the time if `instant` falls on `today`, otherwise the short date. */
export function formatTimeOrDate(instant: Instant, today: string): string {
  return lagosDay(instant) === today ? timeText(instant) : shortDateText(instant);
}

export function agoText(instant: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(instant)) / 60_000);
  if (minutes < 1) return 'a moment ago';
  return `${minutes < 120 ? counted(minutes, 'minute') : counted(Math.floor(minutes / 60), 'hour')} ago`;
}
