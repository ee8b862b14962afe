import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findSupabaseCli } from '../stack/supabaseCli.ts';
import { browserStep, checkStep, jestStep, type Tally } from '../testSteps.ts';

const CHECKS = ['lint:format', 'lint:code', 'types:mobile', 'types:console', 'types:tools', 'types:functions'];

/** One at a time: six more processes at once would starve the tests that have deadlines. */
async function checksInTurn(): Promise<Tally[]> {
  const tallies: Tally[] = [];
  for (const script of CHECKS) tallies.push(await checkStep(script));
  return tallies;
}

await findSupabaseCli();
const reportFolder = await mkdtemp(path.join(tmpdir(), 'shikena-reports-'));
const tallies = (await Promise.all([checksInTurn(), jestStep(reportFolder), browserStep(reportFolder)])).flat();
await rm(reportFolder, { recursive: true });

const passed = tallies.reduce((sum, tally) => sum + tally.passed, 0);
const failed = tallies.reduce((sum, tally) => sum + tally.failed, 0);
console.table(Object.fromEntries(tallies.map(({ step, ...counts }) => [step, counts])));
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
