import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Bounds } from '@multistop/core/model';
import { OperatorError } from '../../config/operatorError';
import { valhallaConfig } from '../../matrix/valhallaConfig';
import type { OsmElement } from '../osm/elements';
import { writePbf } from '../osm/writePbf';
import type { DrivingSide } from './customs';

const run = promisify(execFile);

/** Valhalla ships for these only. Elsewhere a map has addresses and streets but no road times. */
export const canRoute = ['linux/x64', 'linux/arm64', 'darwin/arm64'].includes(
  `${process.platform}/${process.arch}`,
);

function builder(name: string): string {
  const home = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  return join(home, process.platform, process.arch, name);
}

/**
 * Valhalla takes the driving side from a whole country border, which extracts rarely hold, so it
 * is given one around the map. It knows the left-driving countries by name.
 */
function coveringCountry({ south, west, north, east }: Bounds, side: DrivingSide): OsmElement[] {
  const lats = [Math.max(south - 1, -90), Math.min(north + 1, 90)] as const;
  const lons = [Math.max(west - 1, -180), Math.min(east + 1, 180)] as const;
  const name = side === 'left' ? 'Jamaica' : 'Region';
  return [
    { type: 'node', id: 1, lat: lats[0], lon: lons[0] },
    { type: 'node', id: 2, lat: lats[0], lon: lons[1] },
    { type: 'node', id: 3, lat: lats[1], lon: lons[1] },
    { type: 'node', id: 4, lat: lats[1], lon: lons[0] },
    { type: 'way', id: 1, refs: [1, 2, 3, 4, 1] },
    {
      type: 'relation',
      id: 1,
      members: [{ type: 'way', ref: 1, role: 'outer' }],
      tags: { type: 'boundary', boundary: 'administrative', admin_level: '2', name },
    },
  ];
}

export async function buildRoadGraph(
  extract: string,
  dir: string,
  bounds: Bounds,
  driveOn: DrivingSide,
): Promise<void> {
  const [config, border] = [join(dir, 'valhalla.json'), join(dir, 'border.osm.pbf')];
  await mkdir(dir);
  await writeFile(config, JSON.stringify(valhallaConfig(dir)));
  await writePbf(border, coveringCountry(bounds, driveOn));
  try {
    await run(builder('valhalla_build_admins'), ['--config', config, border]);
    await run(builder('valhalla_build_tiles'), ['--config', config, extract]);
  } catch (error) {
    throw new OperatorError(`Valhalla couldn't build the roads. ${(error as Error).message}`);
  }
}
