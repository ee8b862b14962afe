import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export async function phoneHasLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for a fingerprint, a face or the phone's own passcode, and says whether it was given. */
export async function passesPhoneLock(promptMessage: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage, requireConfirmation: false })).success;
}
