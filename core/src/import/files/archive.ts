import JSZip from 'jszip';
import { SaxesParser } from 'saxes';
import { FileRefused } from './sheet';

const MAX_INFLATED_LENGTH = 30_000_000;

export type Attributes = Record<string, string | undefined>;

/** Element names come without their prefix. `text` is what an element directly ends with. */
export interface XmlVisitor {
  open?(name: string, attributes: Attributes): void;
  close?(name: string, text: string): void;
}

/** JSZip's types lack this documented method. */
type Streamable = { internalStream(type: 'string'): JSZip.JSZipStreamHelper<string> };

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

function parserFor(visitor: XmlVisitor) {
  const parser = new SaxesParser<{ xmlns: false; position: false }>({
    xmlns: false,
    position: false,
  });
  let text = '';
  const collect = (piece: string) => void (text += piece);
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    visitor.open?.(localName(name), attributes);
  });
  parser.on('closetag', ({ name }) => visitor.close?.(localName(name), text));
  return parser;
}

/** A zip of XML parts, each parsed as it inflates, so that a refusal stops the work at once. */
export async function openArchive(bytes: Uint8Array) {
  const zip = await JSZip.loadAsync(bytes);
  const parts = new Map(
    Object.entries(zip.files).map(([path, part]) => [path.toLowerCase(), part]),
  );
  let inflated = 0;

  /** Resolves to whether the part exists. */
  function visit(path: string, visitor: XmlVisitor): Promise<boolean> {
    const part = parts.get(path.toLowerCase()) as Streamable | undefined;
    if (!part) return Promise.resolve(false);
    return new Promise((resolve, reject) => {
      const parser = parserFor(visitor);
      const stream = part.internalStream('string');
      let failed = false;
      const feed = (chunk: string | null) => {
        if (failed) return;
        try {
          inflated += chunk?.length ?? 0;
          if (inflated > MAX_INFLATED_LENGTH) {
            throw new FileRefused(
              'The workbook unpacks to more than 30 MB. Save its stops as CSV.',
            );
          }
          parser.write(chunk);
          if (chunk === null) resolve(true);
        } catch (error) {
          failed = true;
          stream.pause();
          reject(error);
        }
      };
      stream
        .on('data', feed)
        .on('end', () => feed(null))
        .on('error', reject)
        .resume();
    });
  }
  return { visit };
}

export type Archive = Awaited<ReturnType<typeof openArchive>>;
