import { Platform } from 'react-native';
import type * as ViewShot from 'react-native-view-shot';

export const captureRef = jest.fn<Promise<string>, Parameters<typeof ViewShot.captureRef>>(
  async (_, options) => `${Platform.OS === 'android' ? 'file://' : ''}/cache/${options?.fileName}.${options?.format}`,
);
