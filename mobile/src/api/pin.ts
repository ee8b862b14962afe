import type { ResetPinRequest, SetPinRequest } from '@shikena/domain/pin';
import type { Profile } from '@shikena/domain/profile';
import { hashSync } from 'bcryptjs';
import { notePinTriesLeft } from '../stores/pinAttempts';
import { callFunction } from './calls';
import { takeProfile } from './profile';

export type NewPin = { pin: string; salt: string };

/** The PIN itself never leaves the phone. */
export function pinDigestOf(pin: string, salt: string): string {
  return hashSync(pin, salt);
}

export function setFirstPin({ pin, salt }: NewPin): Promise<void> {
  return callFunction('set-pin', { pinDigest: pinDigestOf(pin, salt) } satisfies SetPinRequest);
}

export async function resetPin({ pin, salt, password }: NewPin & { password: string }): Promise<Profile> {
  const request: ResetPinRequest = { password, pinDigest: pinDigestOf(pin, salt) };
  const profile = takeProfile(await callFunction('reset-pin', request));
  notePinTriesLeft(null);
  return profile;
}
