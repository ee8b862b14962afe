import { Refused } from '@shikena/domain/refusal';
import { Unreachable } from '../api/transport';

/** Only our own errors have words fit to show. */
export function problemText(error: Error): string {
  return error instanceof Refused || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Try again in a moment.';
}
