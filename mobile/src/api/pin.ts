import type { SetPinRequest } from '@shikena/domain/pin';
import { hashSync } from 'bcryptjs';
import { callFunction } from './calls';

/** The PIN itself never leaves the phone. */
export function pinDigestOf(pin: string, salt: string): string {
  return hashSync(pin, salt);
}

export function setFirstPin({ pin, salt }: { pin: string; salt: string }): Promise<void> {
  return callFunction('set-pin', { pinDigest: pinDigestOf(pin, salt) } satisfies SetPinRequest);
}
