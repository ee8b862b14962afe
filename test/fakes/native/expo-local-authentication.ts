import type * as LocalAuthentication from 'expo-local-authentication';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

export const phoneLock = { level: SecurityLevel.SECRET, heldByOwner: true };

export const getEnrolledLevelAsync: typeof LocalAuthentication.getEnrolledLevelAsync = async () => phoneLock.level;

export const authenticateAsync: typeof LocalAuthentication.authenticateAsync = async (options) => {
  const leastLevel = options?.disableDeviceFallback ? SecurityLevel.BIOMETRIC_WEAK : SecurityLevel.SECRET;
  if (phoneLock.level < leastLevel) return { success: false, error: 'not_enrolled' };
  return phoneLock.heldByOwner ? { success: true } : { success: false, error: 'user_cancel' };
};
