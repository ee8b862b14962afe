import { serveConsole } from './consoleSite.ts';

/** Runs after globalSetup, on the stack that it started. */
export default async function consoleSetup(): Promise<() => void> {
  const site = await serveConsole('browser');
  return () => void site.close();
}
