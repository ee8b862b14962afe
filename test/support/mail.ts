import { readFile } from 'node:fs/promises';
import { runningStack } from '../../dev/stack/addresses.ts';
import { waitUntil } from '../../dev/waitUntil.ts';
import { sql } from './sql.ts';

/** The code in the latest email to an address. Waits for one if there is none yet. */
export function lastEmailedCode(email: string): Promise<string> {
  const { mailbox } = runningStack();
  const latestMail = mailbox.startsWith('http') ? latestInInbox : latestInLog;
  return waitUntil(
    `a code is emailed to ${email}`,
    async () => (await latestMail(mailbox, email))?.match(/(?<!\S)\d{6}\b/)?.[0],
  );
}

/** Makes Auth believe that its codes to an address were sent this much earlier. */
export async function ageEmailedCodes(email: string, interval: string): Promise<void> {
  await sql(
    `update auth.users
     set confirmation_sent_at = confirmation_sent_at - $2::interval, recovery_sent_at = recovery_sent_at - $2::interval
     where email = $1`,
    [email, interval],
  );
}

async function latestInLog(file: string, email: string): Promise<string | undefined> {
  const mails = (await readFile(file, 'utf8')).split(/\bTo:\s*/);
  return mails.findLast((mail) => mail.startsWith(email));
}

async function latestInInbox(url: string, email: string): Promise<string | undefined> {
  const response = await fetch(`${url}/view/latest.txt?${new URLSearchParams({ query: `to:${email}` })}`);
  return response.ok ? response.text() : undefined;
}
