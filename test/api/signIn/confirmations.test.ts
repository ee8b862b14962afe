import { callFunction, newClient } from '../../support/client.ts';
import { newCustomer } from '../../support/customer.ts';
import { lastEmailedCode } from '../../support/mail.ts';
import { SECOND_STACK_TIMEOUT_MS, startSecondStack } from '../../support/secondStack.ts';
import { registeredByStranger } from '../../support/stranger.ts';
import { refusedWith } from '../audited.ts';
import { resetPin, securityNoticesOf } from './changes.ts';

const OWN_DETAILS = { p_full_name: 'Ada Obi', p_phone: '08031234567' };
const OWN_PASSWORD = 'the owner’s own';

let stack;
beforeAll(async () => {
  stack = await startSecondStack({ emailConfirmations: true });
}, SECOND_STACK_TIMEOUT_MS);
afterAll(() => stack.stop());

it.each([
  ['sign-up', 'email', (auth, email) => auth.signUp({ email, password: OWN_PASSWORD })],
  ['sign-in', 'email', (auth, email) => auth.signInWithOtp({ email, options: { shouldCreateUser: false } })],
  ['reset', 'recovery', (auth, email) => auth.resetPasswordForEmail(email)],
])("a %s code voids a stranger's registration, and no PIN is set before the owner's details", async (_, type, send) => {
  const stranger = await registeredByStranger();
  const { email } = stranger;
  const owner = newClient();
  const claim = async (details) => (await owner.rpc('claim_account', details)).data;
  const setPin = () => callFunction(owner, 'set-pin', { pinDigest: `$2b$04$${'a'.repeat(53)}` });
  const strangerSignsIn = async () => (await newClient().auth.signInWithPassword(stranger)).error?.code;
  await send(owner.auth, email);
  expect(await strangerSignsIn()).toBe('email_not_confirmed');

  await owner.auth.verifyOtp({ email, type, token: await lastEmailedCode(email) });

  expect(await strangerSignsIn()).toBe('invalid_credentials');
  expect((await newClient().auth.signInWithPassword({ email, password: '' })).data.session).toBeNull();
  expect((await owner.rpc('home')).data.profile.unclaimed).toBe(true);
  expect((await claim(OWN_DETAILS)).error.code).toBe('account_unclaimed');
  await owner.auth.updateUser({ password: OWN_PASSWORD });
  expect((await claim({ ...OWN_DETAILS, p_phone: '0803' })).error.code).toBe('invalid_request');
  expect(await setPin()).toMatchObject(refusedWith('account_unclaimed'));

  const { profile } = await claim(OWN_DETAILS);
  expect(profile).toMatchObject({ fullName: 'Ada Obi', phone: '08031234567' });
  expect(await claim({ ...OWN_DETAILS, p_full_name: 'Someone Else' })).toEqual({ profile });
  expect((await setPin()).status).toBe(200);
  expect(await securityNoticesOf(profile)).toEqual([]);
});

it("does not take an owner's first password for a change", async () => {
  expect((await resetPin(await newCustomer())).body.profile).not.toHaveProperty('spendingCap');
});
