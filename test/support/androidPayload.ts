import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type ExportListing = { fileMetadata: { android: { bundle: string; assets: { path: string }[] } } };

export const MOST_PAYLOAD_MB = 4.55;

/** The size of an Android export: its code alone, and with its assets. */
export function androidPayload(folder: string): { codeMb: number; wholeMb: number } {
  const listing: ExportListing = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  const { bundle, assets } = listing.fileMetadata.android;
  const megabytesOf = (file: string) => statSync(path.join(folder, file)).size / 1e6;
  const files = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  return { codeMb: megabytesOf(bundle), wholeMb: files.reduce((total, file) => total + megabytesOf(file), 0) };
}
