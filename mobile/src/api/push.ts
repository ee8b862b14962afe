import type { PushToken } from '@shikena/domain/notice';
import { callDatabase } from './calls';

/** Sends this user's pushes to this phone, until the sign-in ends. */
export function register(token: PushToken): Promise<void> {
  return callDatabase('register_push_token', { p_platform: token.platform, p_token: token.value });
}
