import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function readPicked({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  // The picker made this copy in the app's cache.
  return copy.arrayBuffer().finally(() => copy.delete());
}

/** Opens the share sheet, from which the file can be saved or sent. */
export async function offerCsv(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
