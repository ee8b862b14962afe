import { sql } from '../test/support/sql.ts';
import { runScheduled } from './stack/runScheduled.ts';

const MINUTE_MS = 60_000;

/** Stands in for pg_cron, from the table that its jobs are made from. It ends with the process. */
export async function startSchedule(): Promise<void> {
  const jobs = await sql<{ name: string; every_minutes: number }>(
    'select name, every_minutes from private.scheduled_functions',
  );
  for (const job of jobs) {
    const tick = (): Promise<unknown> => runScheduled(job.name).catch((error: unknown) => console.error(String(error)));
    setInterval(tick, job.every_minutes * MINUTE_MS).unref();
  }
}
