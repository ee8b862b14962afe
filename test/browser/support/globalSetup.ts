import path from 'node:path';
import { pointAppAt } from '../../../dev/appSettings.ts';
import { exportApp } from '../../../dev/expo.ts';
import { portsOf } from '../../../dev/stack/ports.ts';
import { folderOf } from '../../../dev/stack/projectCopy.ts';
import { startStack } from '../../../dev/stack/startStack.ts';
import { serveSite } from './serveSite.ts';

export default async function globalSetup(): Promise<() => Promise<void>> {
  const stack = await startStack({ name: 'browser' });
  const webExport = path.join(folderOf('browser'), 'web');
  pointAppAt(stack);
  await exportApp(['web'], webExport, { sampleContacts: true });
  const site = await serveSite(webExport, portsOf('browser').app);

  return async () => {
    site.close();
    await stack.stop();
  };
}
