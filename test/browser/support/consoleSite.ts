import path from 'node:path';
import type { ServerType } from '@hono/node-server';
import { pointAppAt } from '../../../dev/appSettings.ts';
import { buildConsole } from '../../../dev/console.ts';
import { runningStack } from '../../../dev/stack/addresses.ts';
import { portsOf, type StackName } from '../../../dev/stack/ports.ts';
import { folderOf } from '../../../dev/stack/projectCopy.ts';
import { serveSite } from './serveSite.ts';

// Never the host's root, so that every test shows that the files work from a folder.
const USUAL_FOLDER = 'staff/support';

export function consoleFolder(stack: StackName, folder: string = USUAL_FOLDER): string {
  return path.join(folderOf(stack), 'console', folder);
}

export function consoleUrl(stack: StackName, folder: string = USUAL_FOLDER): string {
  return `http://127.0.0.1:${portsOf(stack).console}/${folder}/`;
}

export async function serveConsole(stack: StackName): Promise<ServerType> {
  pointAppAt(runningStack());
  await buildConsole(consoleFolder(stack));
  return serveSite(consoleFolder(stack, '.'), portsOf(stack).console);
}
