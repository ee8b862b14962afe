import { once } from 'node:events';
import { connect } from 'node:net';
import { SetupProblem } from '../setupProblem.ts';

// Below Linux's ephemeral range, where an outgoing connection could take a port first.
const DEFAULT_TEST_PORT = 24000;
const DEFAULT_DEV_PORT = 54321;
const PORTS_PER_STACK = 10;

const TEST_STACKS = [
  'jest',
  'jest-confirmations',
  'browser',
  'browser-confirmations',
  'soak',
  'bench',
  'types',
] as const;
export type StackName = 'dev' | (typeof TEST_STACKS)[number];

type StackPorts = Record<
  'api' | 'database' | 'shadowDatabase' | 'mail' | 'inspector' | 'vendor' | 'gateway' | 'app' | 'console' | 'push',
  number
>;

export function portSettingOf(name: StackName): string {
  return name === 'dev' ? 'SHIKENA_DEV_PORT' : 'SHIKENA_TEST_PORT';
}

/** Each stack has ten ports of its own, so that all of them can run side by side. */
export function portsOf(name: StackName): StackPorts {
  const chosen = process.env[portSettingOf(name)];
  const first =
    name === 'dev'
      ? Number(chosen || DEFAULT_DEV_PORT)
      : Number(chosen || DEFAULT_TEST_PORT) + TEST_STACKS.indexOf(name) * PORTS_PER_STACK;
  return {
    api: first,
    database: first + 1,
    shadowDatabase: first + 2,
    mail: first + 3,
    inspector: first + 4,
    vendor: first + 5,
    gateway: first + 6,
    app: first + 7,
    console: first + 8,
    push: first + 9,
  };
}

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function insistOnFreePort(port: number, portSetting: string): Promise<void> {
  if (await isListening(port)) {
    throw new SetupProblem(`Port ${port} is in use. Stop what listens there, or set ${portSetting}.`);
  }
}
