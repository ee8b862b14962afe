import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that looks random and depends on the seed alone. */
export function seededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

export function seededChoice<Choice>(seed: string, choices: readonly Choice[]): Choice {
  return choices[Math.floor(seededFraction(seed) * choices.length)] as Choice;
}
