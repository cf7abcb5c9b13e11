import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { OperatorError } from '../config/operatorError';
import { storeAddresses } from '../places/addressStore';
import type { MapFacts } from './build/atlas';
import type { DrivingSide } from './build/customs';
import { fetchExtract } from './build/fetchExtract';
import type { IndexerMessage } from './build/indexer';
import { buildRoadGraph, canRoute } from './build/roadGraph';
import { demoTown } from './demo/town';
import {
  filesOf,
  finishedMaps,
  mapsDir,
  UNFINISHED,
  type MapHome,
  type MapManifest,
} from './mapFolders';
import { writePbf } from './osm/writePbf';
import { removeMap, removeOldMaps } from './removeMaps';

interface ImportOptions extends MapHome {
  /** A file or a URL. */
  source: string;
  driveOn?: DrivingSide;
  onProgress?: (line: string) => void;
}

async function runIndexer(extract: string, folder: string, onProgress: (line: string) => void) {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const child = fork(new URL('./build/indexer.ts', import.meta.url), [extract, folder], {
    execArgv: ['--import', tsx],
  });
  let facts: MapFacts | undefined;
  let failure = 'the reader stopped, perhaps for lack of memory';
  child.on('message', (message: IndexerMessage) => {
    if ('progress' in message) onProgress(message.progress);
    else if ('facts' in message) facts = message.facts;
    else failure = message.failure;
  });
  await once(child, 'close');
  if (facts) return facts;
  throw new OperatorError(`Can't use that extract, which may be damaged or cut short: ${failure}.`);
}

async function addMap(
  options: Omit<ImportOptions, 'source'> & { demo: boolean },
  getExtract: (spareFile: string) => Promise<string>,
): Promise<void> {
  const { db, dataDir, demo, driveOn, onProgress = () => {} } = options;
  // The demo town sorts first, so that it never displaces an import that was under way.
  const stamp = new Date(demo ? 0 : Date.now()).toISOString().replace(/[-:.]/g, '');
  const id = `${stamp}-${randomBytes(4).toString('hex')}`;
  const folder = join(mapsDir(dataDir), id + UNFINISHED);
  const [files, spareFile] = [filesOf(folder), join(folder, 'extract.osm.pbf')];
  await mkdir(folder, { recursive: true, mode: 0o700 });
  try {
    const extract = await getExtract(spareFile);
    const facts = await runIndexer(extract, folder, onProgress);
    const manifest: MapManifest = {
      ...facts,
      demo,
      driveOn: driveOn ?? facts.driveOn,
      hasRoadGraph: canRoute,
    };
    if (canRoute) {
      onProgress(`Building the roads, for driving on the ${manifest.driveOn}`);
      await buildRoadGraph(extract, files.roadGraph, facts.region.bounds, manifest.driveOn);
    } else {
      onProgress('Valhalla does not run on this system, so travel times will be estimated');
    }
    onProgress('Storing the addresses');
    if (db) await storeAddresses(db, id, files.addresses);
    await rm(spareFile, { force: true });
    await writeFile(files.manifest, JSON.stringify(manifest));
    await rename(folder, join(mapsDir(dataDir), id));
  } catch (error) {
    await removeMap(options, id + UNFINISHED);
    throw error;
  }
  if (db) await removeOldMaps(options);
}

/** Makes a file or URL the served map. Until it has succeeded, the old map is untouched. */
export function importMap(options: ImportOptions) {
  const { source, onProgress = () => {} } = options;
  return addMap({ ...options, demo: false }, (spareFile) =>
    fetchExtract(source, spareFile, onProgress),
  );
}

/** Imports the demo town if there is no map yet. */
export async function ensureMap(home: MapHome): Promise<void> {
  if ((await finishedMaps(home.dataDir)).length > 0) return;
  await addMap({ ...home, demo: true }, async (file) => {
    await writePbf(file, demoTown());
    return file;
  });
}
