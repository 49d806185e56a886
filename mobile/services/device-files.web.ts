import { MINUTE_MS } from '@fieldops/domain/limits';
import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer().finally(() => URL.revokeObjectURL(uri));
}

/** Downloads the file; a browser's share sheet takes only links. */
export async function offerCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads it only once the person has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
