import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import which from 'which';
import { SetupProblem } from '../setupProblem.ts';

/** All that differs between the official CLI, which runs in Docker, and an emulator that takes its commands. */
export type SupabaseCli = {
  /** This machine, as the functions see it. */
  hostFromFunctions: string;
  portFlags: (port: number) => string[];
  startFresh: string[][];
  startKept: string[][];
  /** Finds, in what `supabase status` prints, where sent mail can be read. */
  mailboxPattern: RegExp;
};

const OFFICIAL_CLI: SupabaseCli = {
  hostFromFunctions: 'host.docker.internal',
  portFlags: () => [],
  startFresh: [['stop', '--no-backup'], ['start']],
  startKept: [['start'], ['migration', 'up']],
  mailboxPattern: /(?:Mailpit|Inbucket).*?(http:\/\/[\w.]+:\d+)/,
};

const EMULATOR: SupabaseCli = {
  hostFromFunctions: '127.0.0.1',
  portFlags: (port) => ['--port', String(port)],
  startFresh: [['db', 'reset']],
  startKept: [['start']],
  mailboxPattern: /^Log\b.*?: (.+)$/m,
};

export function runSupabase(args: string[]): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)('supabase', args, { env: { ...process.env, DO_NOT_TRACK: '1' } });
}

export async function findSupabaseCli(): Promise<SupabaseCli> {
  if (!(await which('supabase', { nothrow: true }))) {
    throw new SetupProblem('No `supabase` command is on PATH. Install it: https://supabase.com/docs/guides/cli');
  }
  // Only the official CLI has a version to print.
  const { stdout } = await runSupabase(['--version']);
  return /\d+\.\d+\.\d+/.test(stdout) ? OFFICIAL_CLI : EMULATOR;
}
