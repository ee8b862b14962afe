import { execFileSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { onExit } from 'signal-exit';
import { z } from 'zod/v3';
import { waitUntil } from '../waitUntil.ts';
import { insistOnFreePort, isListening, portSettingOf, portsOf } from './ports.ts';
import { copyProject, folderOf, type ProjectOptions } from './projectCopy.ts';
import { runSupabase, type SupabaseCli } from './supabaseCli.ts';

export type SupabaseAddresses = {
  url: string;
  publishableKey: string;
  secretKey: string;
  databaseUrl: string;
  /** Where sent mail can be read: a log file, or the URL of the official CLI's inbox. */
  mailbox: string;
};

type LocalSupabase = { addresses: SupabaseAddresses; restart: () => Promise<void>; stop: () => Promise<void> };

const statusSchema = z.object({
  API_URL: z.string(),
  DB_URL: z.string(),
  PUBLISHABLE_KEY: z.string(),
  SECRET_KEY: z.string(),
});

export async function startLocalSupabase(
  cli: SupabaseCli,
  options: ProjectOptions & { keepData?: boolean },
): Promise<LocalSupabase> {
  const port = portsOf(options.name).api;
  const flags = ['--workdir', folderOf(options.name), ...cli.portFlags(port)];
  // Outlives a killed run, and so tells our own leftover from someone else's server.
  const ownerMark = path.join(folderOf(options.name), 'running');
  if (!existsSync(ownerMark)) await insistOnFreePort(port, portSettingOf(options.name));

  async function runInTurn(commands: string[][]): Promise<void> {
    for (const command of commands) await runSupabase([...command, ...flags]);
  }
  // Synchronous, because it also runs while the process is dying of a signal.
  function halt(): void {
    execFileSync('supabase', ['stop', ...flags], { stdio: 'ignore' });
    rmSync(ownerMark, { force: true });
  }
  async function stop(): Promise<void> {
    cancelHaltOnExit();
    halt();
    await waitUntil(`port ${port} is free`, async () => !(await isListening(port)));
  }

  await copyProject(options);
  writeFileSync(ownerMark, '');
  const cancelHaltOnExit = onExit(halt);
  try {
    await runInTurn(options.keepData ? cli.startKept : cli.startFresh);
    return { addresses: await readAddresses(cli, flags), restart: () => runInTurn([['stop'], ...cli.startKept]), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function readAddresses(cli: SupabaseCli, flags: string[]): Promise<SupabaseAddresses> {
  const [json, text] = await Promise.all([
    runSupabase(['status', '-o', 'json', ...flags]),
    runSupabase(['status', ...flags]),
  ]);
  const status = statusSchema.parse(JSON.parse(json.stdout));
  return {
    url: status.API_URL,
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
    databaseUrl: status.DB_URL,
    mailbox: z
      .string({ message: '`supabase status` names no mailbox.' })
      .parse(cli.mailboxPattern.exec(text.stdout)?.[1]),
  };
}
