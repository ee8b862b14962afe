import { runningStack } from './addresses.ts';

/** Calls a scheduled function now, as pg_cron does on hosted Supabase, and returns its answer. */
export async function runScheduled<Answer = unknown>(name: string): Promise<Answer> {
  const { url, publishableKey, scheduleSecret } = runningStack();
  const response = await fetch(`${url}/functions/v1/${name}`, {
    method: 'POST',
    headers: { apikey: publishableKey, 'content-type': 'application/json', 'x-schedule-secret': scheduleSecret },
    body: '{}',
  });
  if (!response.ok) throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Answer;
}
