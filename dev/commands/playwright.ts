import { provideChromium } from '../chromium.ts';
import { runTool } from '../runTool.ts';

const CHROMIUM_PATH = await provideChromium();

process.exitCode = await runTool('playwright', ['test', ...process.argv.slice(2)], { env: { CHROMIUM_PATH } });
