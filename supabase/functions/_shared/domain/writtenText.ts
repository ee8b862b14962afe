import type { z } from 'zod/v3';
import { accept, parsedBy, refuse } from './parsed.ts';
import { visibleText } from './typedText.ts';

// Postgres refuses a NUL or half a surrogate pair, and other control characters show as boxes.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Prose that says something and fits, kept as it was written. `what` names the field, as in 'message'. */
export function writtenText(what: string, longest: number): z.ZodType<string, z.ZodTypeDef, string> {
  return parsedBy((typed) => {
    const text = typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').trim();
    if (visibleText(text) === '') return refuse(`Write a ${what}.`);
    // Counted as the database counts, where an emoji is one character.
    return Array.from(text).length > longest ? refuse(`A ${what} has at most ${longest} characters.`) : accept(text);
  });
}
