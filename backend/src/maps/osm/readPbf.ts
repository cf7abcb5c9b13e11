import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmSource } from './elements';

/** The parser throws past any `catch` on a corrupt file, so use this only in a child process. */
export function readPbf(file: string, onRead: (bytes: number) => void): OsmSource {
  return () => {
    const bytes = createReadStream(file).on('data', (chunk) => onRead(chunk.length));
    return bytes.pipe(new OSMTransform({ withTags: true }, { readableHighWaterMark: 2 }));
  };
}
