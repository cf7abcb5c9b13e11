import { isCoverSheet, mayListStops } from '../../columns/coverSheet';
import { damagedFile, FileRefused, wrongKind, type Sheet } from '../sheet';
import { openArchive, type Archive } from './archive';
import { readNumberFormats } from './numberFormats';
import { readSharedStrings } from './strings';
import { readWorksheet } from './worksheet';
import { findElements } from './xml';

/** Reads the first visible sheet of an .xlsx file, or the second when the first is only a cover. */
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
  const linksById = new Map(links.map((link) => [link.id, link]));
  const [first, second] = findElements(await archive.read(path), 'sheet')
    .filter(({ state = 'visible' }) => state === 'visible')
    .map((tab) => linksById.get(tab.id))
    .filter((link) => link?.kind !== 'chartsheet');
  if (!first) throw new FileRefused('The workbook has no visible sheet.');

  const strings = readSharedStrings(await partOf('sharedStrings'));
  const formats = readNumberFormats(await partOf('styles'));
  async function sheetAt(part: string) {
    const xml = await archive.read(part);
    if (!xml) throw damagedFile();
    return readWorksheet(xml, strings, formats);
  }

  const sheet = await sheetAt(first.path);
  if (!second || !isCoverSheet(sheet)) return sheet;
  const next = await sheetAt(second.path);
  return mayListStops(next) ? next : sheet;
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
