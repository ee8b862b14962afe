import { createHmac } from 'node:crypto';
import { setting, unlessUnconfigured } from './settings.ts';

/** What the database stores and compares. With only 10,000 PINs, a secret protects a leaked table; slowness cannot. */
export function pinHashOf(pinDigest: string): string {
  const secret = unlessUnconfigured(() => setting('PIN_SECRET'));
  return createHmac('sha256', secret).update(pinDigest).digest('hex');
}
