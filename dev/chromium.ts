import { execa } from 'execa';
import which from 'which';
import { SetupProblem } from './setupProblem.ts';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const onPath = BROWSER_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return process.env.CHROMIUM_PATH || onPath[0];
}

/** The path of a Chromium. As root on Debian, as in a CI container, a missing one is installed. */
export async function provideChromium(): Promise<string> {
  if (!findChromium() && process.getuid?.() === 0 && which.sync('apt-get', { nothrow: true })) {
    const apt = execa({ stdio: 'inherit', env: { DEBIAN_FRONTEND: 'noninteractive' } });
    await apt`apt-get update -qq`;
    await apt`apt-get install -qq --no-install-recommends chromium`;
  }
  const chromium = findChromium();
  if (!chromium) throw new SetupProblem('No Chromium is on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.');
  return chromium;
}
