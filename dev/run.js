// Runs one of the project's TypeScript commands. Plain JavaScript, because a fresh clone has no tsx yet.
import { execSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

// npm writes this copy of the lockfile last in every install.
const installed = statSync('node_modules/.package-lock.json', { throwIfNoEntry: false });
if (!installed || installed.mtimeMs < statSync('package-lock.json').mtimeMs) {
  execSync('npm ci --include=dev --no-audit --no-fund', { stdio: 'inherit' });
}

if (existsSync('.env')) process.loadEnvFile();

// npm passes SIGTERM only to the shell between us, which dies without passing it on.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 200).unref();

// The command sees its arguments as if Node had started it directly.
process.argv.splice(1, 1);
const { register } = await import('tsx/esm/api');
register();

try {
  await import(pathToFileURL(process.argv[1]).href);
} catch (error) {
  console.error(error.name === 'SetupProblem' ? error.message : error);
  process.exit(1);
}
