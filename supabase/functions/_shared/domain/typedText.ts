// Direction marks, zero-width characters and soft hyphens, which ride along when a number is copied.
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Only these are folded: folding everything would read 10² as 102.
const FULL_WIDTH_AND_SPACES = /[\uff01-\uff5e\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** A number field's text as its writer saw it: no invisible marks, and plain digits, spaces and dashes. */
export function visibleText(text: string): string {
  return text
    .replace(FULL_WIDTH_AND_SPACES, (sign) => sign.normalize('NFKC'))
    .replace(INVISIBLE_MARKS, '')
    .replace(DASHES, '-')
    .trim();
}

/** Drops the spaces and dashes that people put between groups of digits. */
export function ungrouped(text: string): string {
  return visibleText(text).replace(/[\s-]/g, '');
}
