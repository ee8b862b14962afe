const NOT_ASCII = /[^ -~]/;
const APOSTROPHES = /['`´‘’ʼ]/g;
// Accents, tone marks and dots below, then what cannot be seen: direction marks, joiners and emoji selectors.
const MARKS = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

// Letters that Unicode does not take apart, the Hausa hooks first.
const PLAIN_LETTERS: Record<string, string> = {
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  ǝ: 'e',
  ə: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ŋ: 'n',
  ø: 'o',
  ł: 'l',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

function inPlainLetters(text: string): string {
  // Hermes on Android crosses into Java to normalise, and most names have no need of it.
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^ -~]+/g, ' $& ');
}

/** A name as it is typed in a hurry: `Ọlá Ṣàngó` is `ola sango`. Emoji and other scripts stay, as words of their own. */
export function foldName(name: string): string {
  return inPlainLetters(name.replace(APOSTROPHES, '')).replace(SEPARATORS, ' ').trim();
}
