import { parseArgs } from 'node:util';
import { hasServerSettings, insistOnServerSettings, pointAppAt } from '../appSettings.ts';
import { runExpo } from '../expo.ts';
import { provideSampleData } from '../sampleData.ts';
import { startSchedule } from '../schedule.ts';
import { insistOnFreePort } from '../stack/ports.ts';
import { startStack, type Stack } from '../stack/startStack.ts';
import { printAppNotes, printBackEndNotes } from '../startNotes.ts';

async function startLocalBackEnd(keepData: boolean): Promise<Stack> {
  console.log('No Supabase URL and key are set, so starting a local back end…');
  const stack = await startStack({ name: 'dev', keepData });
  await provideSampleData();
  await startSchedule();
  pointAppAt(stack);
  printBackEndNotes(stack);
  return stack;
}

const { fresh } = parseArgs({ options: { fresh: { type: 'boolean' } } }).values;
const expoPort = process.env.RCT_METRO_PORT || '8081';
await insistOnFreePort(Number(expoPort), 'RCT_METRO_PORT');

const stack = hasServerSettings() ? undefined : await startLocalBackEnd(!fresh);
insistOnServerSettings();
printAppNotes(expoPort, stack ? [stack.url, stack.gatewayUrl] : []);
process.exitCode = await runExpo(['start', '--localhost', '--port', expoPort]);
await stack?.stop();
