import type { PushMessage } from '../supabase/functions/_shared/partners/pushContract.ts';
import { SPECIAL_EMAILS } from '../test/fakes/gateway/specialEmails.ts';
import { SPECIAL_NUMBERS } from '../test/fakes/vendor/specialNumbers.ts';
import type { StackAddresses } from './stack/addresses.ts';
import { SAMPLE_AGENT, SAMPLE_CUSTOMER } from './testLogins.ts';

function printSection(heading: string, lines: string[]): void {
  console.log([`\n${heading}`, ...lines].join('\n  '));
}

export function printBackEndNotes(stack: StackAddresses): void {
  printSection(
    'Special numbers (any other succeeds)',
    SPECIAL_NUMBERS.map(({ number, meaning }) => `${number.padEnd(12)} ${meaning}`),
  );
  printSection(
    'Special emails (sign up with one that holds)',
    SPECIAL_EMAILS.map(({ pattern, meaning }) => `${pattern.padEnd(12)} ${meaning}`),
  );
  printSection('Local back end', [
    `Supabase         ${stack.url}`,
    `Database         ${stack.databaseUrl}`,
    `Emailed codes    ${stack.mailbox}`,
    `Bank transfers   ${stack.gatewayUrl}`,
    `Pushes sent      ${stack.pushUrl}`,
  ]);
  const { email, password, pin } = SAMPLE_CUSTOMER;
  printSection('Test login', [`${email}   password ${password}   PIN ${pin}`]);
}

export function printPush({ title, body }: PushMessage): void {
  console.log(`Push: ${title}. ${body}`);
}

export function printConsoleNotes(port: number, hasSampleAgent: boolean): void {
  const login = hasSampleAgent ? [`${SAMPLE_AGENT.email}   password ${SAMPLE_AGENT.password}`] : [];
  printSection('Support console', [`http://127.0.0.1:${port}`, ...login]);
}

export function printAppNotes(expoPort: string, backEndUrls: string[]): void {
  const ports = [expoPort, ...backEndUrls.map((url) => new URL(url).port)];
  printSection('On an Android phone, over USB', [
    ...ports.map((port) => `adb reverse tcp:${port} tcp:${port}`),
    `then open exp://127.0.0.1:${expoPort} in Expo Go`,
  ]);
  printSection('In a browser', [`http://127.0.0.1:${expoPort}\n`]);
}
