import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export async function bytesOf({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  // The picker's copy holds customers' addresses, so it doesn't stay in the cache.
  return copy.bytes().finally(() => copy.delete());
}
