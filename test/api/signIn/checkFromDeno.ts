import process from 'node:process';
import { insistOnPassword } from '../../../supabase/functions/_shared/passwordCheck.ts';

const request = new Request('http://127.0.0.1', { headers: { 'x-forwarded-for': '203.0.113.9' } });

await insistOnPassword('a password', process.argv[2], request).catch((error) => {
  console.log(error.refusal?.code ?? 'unexplained');
});
