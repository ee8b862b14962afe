import path from 'node:path';
import { runTool } from './runTool.ts';
import { SetupProblem } from './setupProblem.ts';

export type AppPlatform = 'android' | 'ios' | 'web';

const STAY_ON_THIS_MACHINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No announcement on the local network, and no download of the desktop debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The one place that runs Expo. The app takes its EXPO_PUBLIC_ settings from this process's environment. */
export function runExpo(args: string[]): Promise<number> {
  return runTool('expo', args, { cwd: 'mobile', env: STAY_ON_THIS_MACHINE });
}

export async function exportApp(platforms: AppPlatform[], folder: string): Promise<void> {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const exitCode = await runExpo(['export', ...platformFlags, ...bytecodeFlags, '--output-dir', path.resolve(folder)]);
  if (exitCode !== 0) throw new SetupProblem(`Expo could not export the app for ${platforms.join(', ')}.`);
}
