import { z } from 'zod/v3';
import { parsedBy } from './parsed.ts';
import { parsePhone } from './phone.ts';
import { ungrouped, visibleText } from './typedText.ts';

export const SHORTEST_PASSWORD = 8;
// Auth hashes passwords with bcrypt, which reads no further than this.
const MOST_PASSWORD_BYTES = 72;
const LONGEST_NAME = 100;
const LONGEST_EMAIL = 254;

/** Auth's own settings must say the same. */
export const EMAILED_CODE = { digits: 6, lastsMinutes: 10, resendAfterSeconds: 60 } as const;

export type CodeRequest = { email: string; purpose: 'signUp' | 'signIn' | 'reset' };

export const emailSchema = z
  .string()
  .transform((text) => visibleText(text).toLowerCase())
  .pipe(
    z
      .string()
      .min(1, 'Enter your email.')
      .max(LONGEST_EMAIL, `An email has at most ${LONGEST_EMAIL} characters.`)
      .email('Enter an email like name@example.com.'),
  );

/** Passwords are never trimmed: a space at either end is part of one. */
const currentPasswordSchema = z.string().min(1, 'Enter your password.');

const newPasswordSchema = z
  .string()
  .min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters.`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MOST_PASSWORD_BYTES,
    `This password is too long. Use at most ${MOST_PASSWORD_BYTES} plain characters.`,
  );

export const signUpSchema = z.object({
  fullName: z
    .string()
    .transform((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
    .pipe(z.string().max(LONGEST_NAME, `Use at most ${LONGEST_NAME} characters.`))
    .refine((name) => visibleText(name) !== '', 'Enter your full name.'),
  email: emailSchema,
  phone: parsedBy(parsePhone),
  password: newPasswordSchema,
});
export type SignUpDetails = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInDetails = z.infer<typeof signInSchema>;

export const ownDetailsSchema = signUpSchema.omit({ email: true });
export type OwnDetails = z.infer<typeof ownDetailsSchema>;

export const emailedCodeSchema = z.object({
  code: z
    .string()
    .transform(ungrouped)
    .refine(
      (code) => code.length === EMAILED_CODE.digits && !/\D/.test(code),
      `Enter the ${EMAILED_CODE.digits} digits from the email.`,
    ),
});

export const passwordCheckSchema = signInSchema.pick({ password: true });
export type PasswordCheck = z.infer<typeof passwordCheckSchema>;

export const SAME_PASSWORD = 'Choose a password that is different from your current one.';

export const passwordChangeSchema = z
  .object({ current: currentPasswordSchema, password: newPasswordSchema })
  .refine(({ current, password }) => current !== password, { path: ['password'], message: SAME_PASSWORD });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
