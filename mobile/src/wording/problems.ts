import { Explained } from '@shikena/domain/refusal';

export function problemText(error: Error): string {
  return error instanceof Explained ? error.message : 'Something went wrong. Try again in a moment.';
}
