import { spellingsOf } from '@shikena/domain/lookup';
import { ask } from '../audited.ts';

export const lookUp = (agent, text) => ask(agent, 'look_up', { p_spellings: spellingsOf(text) });

/** A paged list from end to end. Other tests' rows are in it too. */
export async function everyRow(caller, name, args = {}) {
  const { rows, next } = await ask(caller, name, args);
  return next ? [...rows, ...(await everyRow(caller, name, { ...args, p_after: next }))] : rows;
}
