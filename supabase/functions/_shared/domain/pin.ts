import { z } from 'zod/v3';
import { passwordCheckSchema } from './credentials.ts';
import { accept, refuse, type Parsed } from './parsed.ts';

export const PIN_LENGTH = 4;

/** The bcrypt digest, at cost 4, that travels in place of the PIN. */
export const pinDigestSchema = z.string().regex(/^\$2b\$04\$[./A-Za-z0-9]{53}$/, 'Enter your PIN again.');

export const setPinRequestSchema = z.object({ pinDigest: pinDigestSchema });
export type SetPinRequest = z.infer<typeof setPinRequestSchema>;

/** Without a digest, only the password is checked. */
export const resetPinRequestSchema = passwordCheckSchema.merge(setPinRequestSchema.partial());
export type ResetPinRequest = z.infer<typeof resetPinRequestSchema>;

/** Refuses the PINs that a thief tries first. */
export function parseNewPin(pin: string): Parsed<string> {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) return refuse(`A PIN has ${PIN_LENGTH} digits.`);
  if (new Set(pin).size === 1) return refuse('Four equal digits are easy to guess. Choose another PIN.');
  if ('01234567890'.includes(pin) || '09876543210'.includes(pin)) {
    return refuse('Digits in a row are easy to guess. Choose another PIN.');
  }
  return accept(pin);
}
