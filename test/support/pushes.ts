import type { RecordedPush } from '../../dev/pushRecorder.ts';
import type { Customer } from './customer.ts';
import { sql } from './sql.ts';
import { pushRecorder, waitUntil } from './stack.ts';

/** Waits for the first push about an order, a decoder or a ticket. */
export function pushAbout(customer: Customer, { id }: { id: string }): Promise<RecordedPush> {
  return waitUntil(`${id} is pushed`, async () =>
    (await pushRecorder().messages(customer.id)).find(({ link }) => link.subjectId === id),
  );
}

export async function pushTokensOf({ id }: Customer): Promise<string[]> {
  const rows = await sql<{ token: string }>('select token from private.push_tokens where user_id = $1', [id]);
  return rows.map(({ token }) => token);
}
