import { pointAppAt } from '../../../dev/appSettings.ts';
import { startStack, type Stack } from '../../../dev/stack/startStack.ts';

declare global {
  var jestStack: Stack;
}

export default async function globalSetup(): Promise<void> {
  globalThis.jestStack = await startStack({ name: 'jest' });
  pointAppAt(globalThis.jestStack);
  // Or Expo swaps in its native fetch, which under Jest sends nothing.
  Object.assign(process.env, { EXPO_PUBLIC_USE_RN_FETCH: '1' });
}
