import { parseArgs } from 'node:util';
import { hasServerSettings, insistOnServerSettings, pointAppAt } from '../appSettings.ts';
import { runConsole } from '../console.ts';
import { runExpo } from '../expo.ts';
import { provideSampleData } from '../sampleData.ts';
import { provideSampleSupport } from '../sampleSupport.ts';
import { startSchedule } from '../schedule.ts';
import { insistOnFreePort, portSettingOf, portsOf } from '../stack/ports.ts';
import { startStack, type Stack } from '../stack/startStack.ts';
import { printAppNotes, printBackEndNotes, printConsoleNotes } from '../startNotes.ts';

async function startLocalBackEnd(keepData: boolean): Promise<Stack> {
  console.log('No Supabase URL and key are set, so starting a local back end…');
  const stack = await startStack({ name: 'dev', keepData });
  await provideSampleData();
  await provideSampleSupport();
  await startSchedule();
  pointAppAt(stack);
  printBackEndNotes(stack);
  return stack;
}

const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
const expoPort = process.env.RCT_METRO_PORT || '8081';
const consolePort = portsOf('dev').console;
await insistOnFreePort(Number(expoPort), 'RCT_METRO_PORT');
await insistOnFreePort(consolePort, portSettingOf('dev'));

const stack = hasServerSettings() ? undefined : await startLocalBackEnd(!fresh);
insistOnServerSettings();
printConsoleNotes(consolePort, !!stack);
printAppNotes(expoPort, stack ? [stack.url, stack.gatewayUrl] : []);

// Against a real server, real money could go to the sample book's made-up numbers.
const app = runExpo(['start', '--localhost', '--port', expoPort], { sampleContacts: !!stack });
const exitCode = await Promise.race([app, runConsole(consolePort)]);
await stack?.stop();
// Also ends whichever of the two is still running.
process.exit(exitCode);
