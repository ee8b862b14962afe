import process from 'node:process';

/** A secret or address that must be set. Its absence fails by name, never with a default. */
export function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new MissingSetting(name);
  return value;
}

export class MissingSetting extends Error {
  constructor(name: string) {
    super(`The setting ${name} is missing.`);
  }
}
