import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { z } from 'zod/v3';

export type Tally = { step: string; passed: number; failed: number };
type ReportSchema = z.ZodType<Omit<Tally, 'step'>, z.ZodTypeDef, unknown>;

const jestReport: ReportSchema = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number(), numRuntimeErrorTestSuites: z.number() })
  .transform((run) => ({ passed: run.numPassedTests, failed: run.numFailedTests + run.numRuntimeErrorTestSuites }));

const playwrightReport: ReportSchema = z
  .object({ stats: z.object({ expected: z.number(), unexpected: z.number() }) })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }));

/** Steps run side by side, so each line says whose it is. */
async function scriptSucceeds(step: string, args: string[], env: Record<string, string> = {}): Promise<boolean> {
  const script = execa('npm', ['run', '--silent', ...args], { all: true, env, reject: false, stdin: 'ignore' });
  for await (const line of script.iterable({ from: 'all' })) console.log(`[${step}] ${line}`);
  return !(await script).failed;
}

/** A runner that fails without naming a test, as when its stack does not start, still counts as one failure. */
async function tallyOf(step: string, succeeded: boolean, file: string, report: ReportSchema): Promise<Tally> {
  if (!existsSync(file)) return { step, passed: 0, failed: 1 };
  const { passed, failed } = report.parse(JSON.parse(await readFile(file, 'utf8')));
  return { step, passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

export async function checkStep(script: string): Promise<Tally> {
  const succeeded = await scriptSucceeds(script, [script], { DENO_NO_UPDATE_CHECK: '1' });
  return { step: script, passed: Number(succeeded), failed: Number(!succeeded) };
}

export async function jestStep(reportFolder: string): Promise<Tally> {
  const file = path.join(reportFolder, 'jest.json');
  const succeeded = await scriptSucceeds('jest', ['test:jest', '--', '--json', `--outputFile=${file}`]);
  return tallyOf('jest', succeeded, file, jestReport);
}

export async function browserStep(reportFolder: string): Promise<Tally> {
  const file = path.join(reportFolder, 'browser.json');
  const args = ['test:browser', '--', '--forbid-only', '--reporter=list,json'];
  const succeeded = await scriptSucceeds('browser', args, { PLAYWRIGHT_JSON_OUTPUT_FILE: file });
  return tallyOf('browser', succeeded, file, playwrightReport);
}
