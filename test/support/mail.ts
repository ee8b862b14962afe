import { readFile } from 'node:fs/promises';
import { runningStack } from '../../dev/stack/addresses.ts';
import { waitUntil } from '../../dev/waitUntil.ts';

/** The code in the latest email to an address. Waits for one if there is none yet. */
export function lastEmailedCode(email: string): Promise<string> {
  const { mailbox } = runningStack();
  const latestMail = mailbox.startsWith('http') ? latestInInbox : latestInLog;
  return waitUntil(
    `a code is emailed to ${email}`,
    async () => (await latestMail(mailbox, email))?.match(/(?<!\S)\d{6}\b/)?.[0],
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
