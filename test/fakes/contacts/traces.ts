import { foldName } from '@shikena/domain/foldName';
import { asDialledLocally, formatPhone } from '@shikena/domain/phone';
import { SAMPLE_BOOK } from './sampleBook.ts';

function spellingsOf(saved: string): string[] {
  const dialled = asDialledLocally(saved);
  return [saved, formatPhone(dialled), dialled.replace(/^[0+]/, '')];
}

/** Each name and number of the sample book that a text holds, as it was saved or as the app would spell it. */
export function tracesOfContacts(text: string): string[] {
  const secrets = SAMPLE_BOOK.flatMap(({ name, numbers }) => [
    ...(name ? [name, foldName(name)] : []),
    ...numbers.flatMap(({ number }) => spellingsOf(number)),
  ]);
  return [...new Set(secrets)].filter((secret) => text.includes(secret));
}
