import process from 'node:process';
import { Refused } from './domain/refusal.ts';
import { logFailure } from './log.ts';

export class MissingSetting extends Error {
  constructor(name: string) {
    super(`The setting ${name} is missing.`);
  }
}

/** A secret or address that must be set. Its absence fails by name, never with a default. */
export function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new MissingSetting(name);
  return value;
}

/** For settings read before a request changes anything: there, a missing one is a clean refusal. */
export function unlessUnconfigured<Value>(read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof MissingSetting)) throw error;
    logFailure('settings', error);
    throw new Refused({ code: 'not_configured' });
  }
}
