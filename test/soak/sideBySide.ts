export function sideBySide<Result>(count: number, work: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => work(index)));
}

const AT_ONCE = 8;

/** For setting up, which should not itself be a load test. */
export async function fewAtATime<Result>(count: number, make: (index: number) => Promise<Result>): Promise<Result[]> {
  const made: Result[] = [];
  for (let first = 0; first < count; first += AT_ONCE) {
    made.push(...(await sideBySide(Math.min(AT_ONCE, count - first), (offset) => make(first + offset))));
  }
  return made;
}
