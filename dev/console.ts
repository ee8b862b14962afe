import path from 'node:path';
import { runTool } from './runTool.ts';
import { SetupProblem } from './setupProblem.ts';

/** Runs until it is stopped. Like the app, the console takes its settings from this process's environment. */
export function runConsole(port: number): Promise<number> {
  const flags = ['--host', '127.0.0.1', '--port', String(port), '--strictPort', '--logLevel', 'warn'];
  // With CI set, Vite leaves the keyboard and the screen to Expo, and outlives a closed stdin.
  return runTool('vite', flags, { cwd: 'console', env: { CI: 'true' } });
}

export async function buildConsole(folder: string, env?: Record<string, string>): Promise<void> {
  const flags = ['--outDir', path.resolve(folder), '--emptyOutDir', '--logLevel', 'warn'];
  const exitCode = await runTool('vite', ['build', ...flags], { cwd: 'console', env });
  if (exitCode !== 0) throw new SetupProblem('Vite could not build the console.');
}
