import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

type StackSecrets = { PIN_SECRET: string; SCHEDULE_SECRET: string };

/** Made once and kept beside the data, since a stored PIN is useless under another secret. */
export async function secretsIn(folder: string): Promise<StackSecrets> {
  const file = path.join(folder, 'secrets.json');
  if (!existsSync(file)) {
    const secrets: StackSecrets = {
      PIN_SECRET: randomBytes(32).toString('hex'),
      SCHEDULE_SECRET: randomBytes(32).toString('hex'),
    };
    await mkdir(folder, { recursive: true });
    await writeFile(file, JSON.stringify(secrets), { mode: 0o600 });
  }
  return JSON.parse(await readFile(file, 'utf8')) as StackSecrets;
}
