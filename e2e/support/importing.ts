import Papa from 'papaparse';
import type { Driver } from './driver';

interface ListFile {
  name: string;
  buffer: Buffer;
}

export const csvFile = (rows: (string | null)[][]): ListFile => ({
  name: 'stops.csv',
  buffer: Buffer.from(Papa.unparse(rows)),
});

/** On Import's first step. */
export async function chooseFile(driver: Driver, file: ListFile | string) {
  const chooser = driver.page.waitForEvent('filechooser');
  await driver.tap('Choose file');
  await (
    await chooser
  ).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' });
}
