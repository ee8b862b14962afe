import type { View } from 'react-native';
import { copyText } from './clipboard';
import type { SharedTo } from './sharing';

export async function shareText(text: string): Promise<SharedTo> {
  if (!(await copyText(text))) throw new Error('The browser refused the clipboard.');
  return 'clipboard';
}

export async function sharePicture(view: View, fileName: string): Promise<SharedTo> {
  // Its web renderer is large, so it loads only when someone shares.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${fileName}.png`;
  link.click();
  return 'downloads';
}
