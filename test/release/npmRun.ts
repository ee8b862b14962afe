import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of the project's commands as a developer would. A failure rejects with what it printed. */
export function npmRun(script: string, args: string[], settings: Record<string, string> = {}) {
  const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined, ...settings };
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], { env });
}
