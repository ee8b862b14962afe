import { existsSync, readdirSync } from 'node:fs';
import type { FunctionReply } from '../../support/client.ts';
import { sql } from '../../support/sql.ts';
import { runningStack } from '../../support/stack.ts';

/** Read from the folder, so that a new function is held to the same rules without being listed. */
export const FUNCTION_NAMES = readdirSync('supabase/functions').filter((name) =>
  existsSync(`supabase/functions/${name}/index.ts`),
);

export async function scheduledFunctionNames(): Promise<string[]> {
  return (await sql('select name from private.scheduled_functions')).map(({ name }) => name);
}

/** A request that the SDK would not make. A POST of `{}`, unless told otherwise. */
export async function rawRequest(path: string, { headers, ...request }: RequestInit = {}): Promise<FunctionReply> {
  const { url, publishableKey } = runningStack();
  const response = await fetch(url + path, {
    method: 'POST',
    body: '{}',
    headers: { apikey: publishableKey, 'content-type': 'application/json', ...headers },
    ...request,
  });
  return { status: response.status, body: JSON.parse(await response.text()) };
}

export function bearing(token: string): RequestInit {
  return { headers: { authorization: `Bearer ${token}` } };
}
