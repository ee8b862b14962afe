import { signInSchema, signUpSchema } from '@shikena/domain/credentials';
import fc from 'fast-check';
import { forAll } from './generated.ts';

const DETAILS = { fullName: 'Ada Obi', email: 'ada@example.com', phone: '08031234567', password: 'correct horse' };

const signUp = (changes) => signUpSchema.safeParse({ ...DETAILS, ...changes });
const signIn = (changes) => signInSchema.safeParse({ ...DETAILS, ...changes });

it.each([' Ada@Example.com ', 'ADA@EXAMPLE.COM\n', '\u202dada@example.com\u202c', 'ada@example.com\u00a0'])(
  'takes %j for the same account',
  (email) => {
    expect([signUp({ email }).data.email, signIn({ email }).data.email]).toEqual([DETAILS.email, DETAILS.email]);
  },
);

it.each([
  ['email', 'ada.obi+bills@mail.example.com.ng'],
  ['email', "o'neil@example.com"],
  ['fullName', 'Ọlá Ṣàngó'],
  ['fullName', 'Ɗanjuma'],
  ['fullName', "O'Neil"],
  ['fullName', 'Ada 👩🏾‍💻'],
  ['password', 'x'.repeat(8)],
  ['password', 'x'.repeat(72)],
])('keeps the %s %j whole', (field, text) => {
  expect(signUp({ [field]: text }).data[field]).toBe(text);
});

it('tidies a name and a phone number', () => {
  expect(signUp({ fullName: ' Ada \n Obi ', phone: '+234 803 123 4567' }).data).toEqual(DETAILS);
});

it('keeps any password as typed, with spaces at either end', () => {
  forAll(fc.string({ unit: 'binary', minLength: 6, maxLength: 17 }), (middle) => {
    const password = ` ${middle} `;
    expect([signUp({ password }).data.password, signIn({ password }).data.password]).toEqual([password, password]);
  });
});

it.each([
  ['email', ' ', 'Enter your email'],
  ...['ada', 'ada@example', 'ada obi@example.com', 'ada@example,com'].map((email) => [
    'email',
    email,
    'name@example.com',
  ]),
  ['email', `${'a'.repeat(250)}@example.com`, 'at most 254'],
  ['password', 'seven77', 'at least 8'],
  ['password', 'x'.repeat(73), 'too long'],
  ['password', 'ọ'.repeat(25), 'too long'],
  ['fullName', '  ', 'Enter your full name'],
  ['fullName', '\u202d\u202c', 'Enter your full name'],
  ['fullName', 'a'.repeat(101), 'at most 100'],
  ['phone', '0803123456', 'too short'],
])('refuses the %s %j at sign-up: %s', (field, text, cause) => {
  expect(signUp({ [field]: text }).error?.issues[0]).toMatchObject({
    path: [field],
    message: expect.stringContaining(cause),
  });
});

it('asks for a password at sign-in, but holds it to no length', () => {
  expect(['', 'short'].map((password) => signIn({ password }).success)).toEqual([false, true]);
});
