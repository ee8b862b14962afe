import type * as Sharing from 'expo-sharing';

export const sharedFiles: string[] = [];

export const shareAsync: typeof Sharing.shareAsync = async (url) => {
  if (!url.startsWith('file:///')) throw new Error('Only local file URLs are supported.');
  sharedFiles.push(url);
};
