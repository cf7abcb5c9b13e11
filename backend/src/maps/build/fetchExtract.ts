import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../config/operatorError';

const REPORT_EVERY_BYTES = 25_000_000;

export const isUrl = (source: string) => /^https?:\/\//.test(source);

async function download(url: string, file: string, onProgress: (line: string) => void) {
  const reply = await fetch(url);
  if (!reply.ok || !reply.body) throw new Error(`the server answered ${reply.status}`);
  async function* counted(chunks: AsyncIterable<Uint8Array>) {
    let [bytes, reported] = [0, 0];
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes - reported >= REPORT_EVERY_BYTES) {
        reported = bytes;
        onProgress(`Downloaded ${Math.round(bytes / 1e6)} MB`);
      }
      yield chunk;
    }
  }
  await pipeline(counted(reply.body), createWriteStream(file));
}

async function isPbf(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(32)).finally(() => handle.close());
  return buffer.includes('OSMHeader');
}

/** The path of an `.osm.pbf`: `source` itself, or `spare` once the URL is downloaded there. */
export async function fetchExtract(
  source: string,
  spare: string,
  onProgress: (line: string) => void,
) {
  const file = isUrl(source) ? spare : source;
  try {
    if (isUrl(source)) {
      onProgress('Downloading the extract');
      await download(source, file, onProgress);
    }
    if (!(await isPbf(file))) throw new Error('it is not an .osm.pbf file');
    return file;
  } catch (error) {
    const { code, message, cause } = error as NodeJS.ErrnoException;
    const why =
      code === 'ENOENT' ? 'there is no such file' : ((cause as Error)?.message ?? message);
    throw new OperatorError(`Can't read ${source}: ${why}.`);
  }
}
