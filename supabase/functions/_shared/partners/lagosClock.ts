// Lagos keeps UTC+1 all year.
const LAGOS_OFFSET_MS = 60 * 60 * 1000;

/** What a clock in Lagos shows at an instant, as `2027-01-31T14:05`. */
export function lagosMinute(epochMs: number): string {
  return new Date(epochMs + LAGOS_OFFSET_MS).toISOString().slice(0, 16);
}

/** The day in Lagos at an instant, as `2027-01-31`. */
export function lagosDate(epochMs: number): string {
  return lagosMinute(epochMs).slice(0, 10);
}
