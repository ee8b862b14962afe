import path from 'node:path';
import { runTool } from './runTool.ts';
import { SetupProblem } from './setupProblem.ts';

type AppPlatform = 'android' | 'ios' | 'web';

type BundleOptions = {
  /** Gives the web bundle a sample address book in place of none. Never for a release. */
  sampleContacts?: boolean;
  /** EXPO_PUBLIC_ variables that override those in `process.env`. */
  settings?: Record<string, string>;
};

// Expo has no flag for another Metro config, and mobile/ must not know of this one.
const WITH_SAMPLE_CONTACTS = { EXPO_OVERRIDE_METRO_CONFIG: path.resolve('dev/metro.config.cjs') };

const STAY_ON_THIS_MACHINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No announcement on the local network, and no download of the desktop debugger.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The one place that runs Expo. The app takes its EXPO_PUBLIC_ settings from this process's environment. */
export function runExpo(args: string[], { sampleContacts, settings }: BundleOptions = {}): Promise<number> {
  const env = { ...STAY_ON_THIS_MACHINE, ...(sampleContacts && WITH_SAMPLE_CONTACTS), ...settings };
  return runTool('expo', args, { cwd: 'mobile', env });
}

export async function exportApp(platforms: AppPlatform[], folder: string, options?: BundleOptions): Promise<void> {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = ['export', ...platformFlags, ...bytecodeFlags, '--output-dir', path.resolve(folder)];
  const exitCode = await runExpo(args, options);
  if (exitCode !== 0) throw new SetupProblem(`Expo could not export the app for ${platforms.join(', ')}.`);
}
