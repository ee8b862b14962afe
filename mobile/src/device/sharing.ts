import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Where a shared thing went. A phone always has a share sheet; the other two are the browser's. */
export type SharedTo = 'sheet' | 'downloads' | 'clipboard';

export async function shareText(text: string): Promise<SharedTo> {
  await Share.share({ message: text });
  return 'sheet';
}

export async function sharePicture(view: View, fileName: string): Promise<SharedTo> {
  // iOS's default way of drawing gives a blank picture for a view taller than the screen.
  const path = await captureRef(view, { format: 'png', fileName, useRenderInContext: true });
  // Android gives a file URL, and iOS a bare path.
  await shareAsync(path.replace(/^(file:\/\/)?/, 'file://'), { mimeType: 'image/png', UTI: 'public.png' });
  return 'sheet';
}
