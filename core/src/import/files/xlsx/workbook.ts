import { damagedFile, FileRefused, wrongKind, type Sheet } from '../sheet';
import { openArchive, type Archive } from './archive';
import { readNumberFormats } from './numberFormats';
import { readSharedStrings } from './strings';
import { readWorksheet } from './worksheet';
import { findElements } from './xml';

/** Reads the first visible sheet of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet> {
  const archive = await openArchive(bytes);
  if (archive.has('Index/Document.iwa')) throw wrongKind('an Apple .numbers file');
  if (archive.has('content.xml')) throw wrongKind('an OpenDocument file');

  const main = (await linksOf(archive, '')).find(({ kind }) => kind === 'officeDocument');
  const path = main?.path ?? 'xl/workbook.xml';
  if (!/^(?!word|ppt).*\.xml$/i.test(path) || !archive.has(path)) {
    throw wrongKind('a zip archive or another kind of document');
  }

  const links = await linksOf(archive, path);
  const partOf = (wanted: string) => archive.read(links.find(({ kind }) => kind === wanted)?.path);
  const first = findElements(await archive.read(path), 'sheet')
    .filter(({ state = 'visible' }) => state === 'visible')
    .map((tab) => links.find(({ id }) => id === tab.id))
    .find((link) => link?.kind !== 'chartsheet');
  if (!first) throw new FileRefused('The workbook has no visible sheet.');

  const xml = await archive.read(first.path);
  if (!xml) throw damagedFile();
  const strings = readSharedStrings(await partOf('sharedStrings'));
  return readWorksheet(xml, strings, readNumberFormats(await partOf('styles')));
}

/** The parts that a part refers to. File names can't be trusted: sheet1.xml may be any tab. */
async function linksOf(archive: Archive, path: string) {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const xml = await archive.read(`${folder}_rels/${path.slice(folder.length)}.rels`);
  return findElements(xml, 'Relationship').map(({ Id, Type = '', Target = '' }) => ({
    id: Id,
    kind: Type.slice(Type.lastIndexOf('/') + 1),
    path: Target.startsWith('/')
      ? Target
      : (folder + Target).replace(/[^/]+\/\.\.\/|(^|\/)\.\//, '$1'),
  }));
}
