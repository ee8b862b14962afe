import { startStack, type Stack, type StackOptions } from '../../dev/stack/startStack.ts';
import { takeTurn } from './transactions.ts';

/** Long enough to wait for another file's turn, and then to start. */
export const SECOND_STACK_TIMEOUT_MS = 300_000;

type SecondStack = Pick<Stack, 'restart' | 'stop'> & {
  /** Starts again on the same database, with other settings for the functions. */
  restartWith(functionSettings: Record<string, string>): Promise<void>;
};

/** A stack for one test file alone, which test/support talks to until it stops. Files take turns at its ports. */
export async function startSecondStack(wanted: Omit<StackOptions, 'name'> = {}): Promise<SecondStack> {
  const options: StackOptions = { ...wanted, name: 'jest-confirmations' };
  const endTurn = await takeTurn('second stack');
  let stack = await startStack(options).catch((error: unknown) => {
    endTurn();
    throw error;
  });
  return {
    restart: () => stack.restart(),
    stop: () => stack.stop().finally(endTurn),
    async restartWith(functionSettings) {
      await stack.stop();
      stack = await startStack({ ...options, keepData: true, functionSettings });
    },
  };
}
