import { readSheet, requireFileSize, tableOf, type Table } from '@multistop/core/import';
import { getDocumentAsync } from 'expo-document-picker';
import { bytesOf } from './bytesOf';

export interface StopListFile {
  name: string;
  table: Table;
}

/** Null if the driver backs out. Rejects with `FileRefused` when the file can't be imported. */
export async function pickStopList(): Promise<StopListFile | null> {
  // Any type, since Android's file providers disagree on what a CSV is.
  const [asset] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? [];
  if (!asset) return null;
  requireFileSize(asset.size ?? 0);
  return { name: asset.name, table: tableOf(await readSheet(await bytesOf(asset), asset.name)) };
}
