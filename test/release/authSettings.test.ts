import { readFileSync } from 'node:fs';
import { EMAILED_CODE, SHORTEST_PASSWORD } from '@shikena/domain/credentials';
import { parse } from 'smol-toml';

const { auth } = parse(readFileSync('supabase/config.toml', 'utf8'));

test('Auth is set to the limits that the screens state', () => {
  expect(auth).toMatchObject({
    minimum_password_length: SHORTEST_PASSWORD,
    email: {
      enable_confirmations: true,
      otp_length: EMAILED_CODE.digits,
      otp_expiry: EMAILED_CODE.lastsMinutes * 60,
      max_frequency: `${EMAILED_CODE.resendAfterSeconds}s`,
    },
  });
});

test.each(['confirmation', 'magic_link', 'recovery'])('the %s email is ours, with a code and no link', (kind) => {
  const { subject, content_path } = auth.email.template[kind];
  const mail = readFileSync(content_path, 'utf8').replace(/\s+/g, ' ');

  expect(subject).toContain('Shikena');
  expect(mail).toContain('{{ .Token }}');
  expect(mail).toContain(`${EMAILED_CODE.lastsMinutes} minutes`);
  expect(mail).not.toMatch(/href|src=|URL/);
});
