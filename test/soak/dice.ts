import { seededChoice, seededFraction } from '../fakes/vendor/seeded.ts';

/** A stream of choices that depends on its seed alone. Each step has its own, so no client's pace shifts another's. */
export type Dice = {
  chance(share: number): boolean;
  between(least: number, most: number): number;
  pick<Choice>(choices: readonly Choice[]): Choice;
};

export function diceFor(seed: string): Dice {
  let throws = 0;
  const nextSeed = (): string => `${seed} ${(throws += 1)}`;
  return {
    chance: (share) => seededFraction(nextSeed()) < share,
    between: (least, most) => least + Math.floor(seededFraction(nextSeed()) * (most - least + 1)),
    pick: (choices) => seededChoice(nextSeed(), choices),
  };
}

/** Never one of the vendor fake's special numbers, which its chaos would spare. */
export function phoneFrom(dice: Dice): string {
  return `0803${dice.between(1_000_000, 9_999_999)}`;
}
