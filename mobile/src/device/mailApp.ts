import { Linking } from 'react-native';

/** Rejects on a phone that has no mail app. */
export async function writeEmailTo(address: string): Promise<void> {
  await Linking.openURL(`mailto:${address}`);
}
