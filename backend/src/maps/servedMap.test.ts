import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { regionSchema, streetTileSchema } from '@multistop/core/model';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestApp } from '../../testing/testApp';
import { openTestDatabase } from '../../testing/testDatabase';
import { ensureMap, importMap, openGeography } from '.';
import { canRoute } from './build/roadGraph';
import { demoTown } from './demo/town';
import { writePbf } from './osm/writePbf';
import { courierDay, hasRealMaps, isRight, querySet } from './testing/realMaps';

const dataDir = await mkdtemp(join(tmpdir(), 'multistop-maps-'));
const { db, close } = await openTestDatabase();
await ensureMap({ db, dataDir });
const geography = await openGeography({ db, dataDir, watchMs: 20 });
const backend = await startTestApp({ db, geography });
const driver = await backend.signIn();
const extract = join(dataDir, 'town.osm.pbf');
await writePbf(extract, demoTown());

afterAll(async () => {
  await geography.close();
  await backend.close();
  await close();
  await rm(dataDir, { recursive: true });
});

const region = async () => regionSchema.parse((await driver.get('/map')).json());
const search = async (q) => (await driver.get(`/places?q=${encodeURIComponent(q)}`)).json().places;
const at = async (q) => (await search(q))[0];
const matrix = async (sources, targets) =>
  (await driver.post('/matrix', { sources, targets })).json().legs;
const meters = async (from, to) => (await matrix([await at(from)], [await at(to)]))[0][0].meters;
const untilServed = (fits) =>
  vi.waitUntil(async () => fits(await region()), { timeout: 60_000, interval: 50 });

function tileUrl(z, { lat, lon }) {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return `/map/tiles/${z}/${Math.floor((lon / 360 + 0.5) * 2 ** z)}/${Math.floor(y * 2 ** z)}`;
}

describe('the demo town', () => {
  it('says what it is, and suggests an address that it has', async () => {
    const { demo, name, sampleAddress } = await region();
    expect({ demo, name }).toEqual({ demo: true, name: 'Alder Ford' });
    expect(await at(sampleAddress)).toMatchObject({ precision: 'address' });
  });

  it('draws nearby streets close up and only main roads from afar', async () => {
    const linesAt = async (z, point) =>
      streetTileSchema.parse((await driver.get(tileUrl(z, point))).json()).lines;
    const house = await at('12 Elm Street');
    const names = (await linesAt(16, house)).map(({ name }) => name);
    expect(names).toContain('Elm Street');
    expect(names).not.toContain('Poplar Street');
    const kinds = new Set((await linesAt(11, house)).map(({ kind }) => kind));
    expect(kinds).toEqual(new Set(['major', 'water']));
    expect(await linesAt(14, { lat: 0, lon: 0 })).toEqual([]);
    expect((await driver.get('/map/tiles/7/0/0')).statusCode).toBe(400);
  });
});

describe.skipIf(!canRoute)('POST /matrix', () => {
  it('goes round by a bridge, with one-way streets, and to the right-hand kerb', async () => {
    expect(await meters('48 Hazel Street', '50 Hazel Street')).toBeGreaterThan(1500);
    expect(await meters('2 2nd Avenue', '6 2nd Avenue')).toBeLessThan(100);
    expect(await meters('6 2nd Avenue', '2 2nd Avenue')).toBeGreaterThan(500);
    expect(await meters('10 Elm Street', '16 Elm Street')).toBeLessThan(150);
    expect(await meters('16 Elm Street', '10 Elm Street')).toBeGreaterThan(300);
  });

  it('gives null for points off the map, and legs for the rest', async () => {
    const [a, b] = [await at('1 Elm Street'), await at('9 Ivy Street')];
    const points = [a, { lat: a.lat + 0.09, lon: a.lon }, { lat: 90, lon: -180 }, b, a];
    const [none, leg] = [{ seconds: 0, meters: 0 }, (await matrix([a], [b]))[0][0]];
    const legs = await matrix(points, points);
    expect(leg.seconds).toBeGreaterThan(0);
    expect(legs[0]).toEqual([none, null, null, leg, none]);
    expect(legs[1]).toEqual(Array(5).fill(null));
    expect(await matrix([a], [])).toEqual([[]]);
  });

  it('gives a pair the same time whatever shape it is asked in', async () => {
    const points = [];
    for (const street of ['Elm', 'Ivy', 'Maple', '2nd', 'Quay', '9th']) {
      for (const number of [3, 4, 7, 38, 77]) points.push(await at(`${number} ${street}`));
    }
    const times = async (...ends) =>
      (await matrix(...ends)).map((row) => row.map((leg) => leg.seconds));
    const whole = await times(points, points);
    for (const [from, to] of [
      [0, 1],
      [16, 17],
      [29, 30],
      [4, 6],
      [10, 15],
    ]) {
      const columns = whole.map((row) => row.slice(from, to));
      expect(await times(points, points.slice(from, to))).toEqual(columns);
      expect(await times(points.slice(from, to), points)).toEqual(whole.slice(from, to));
    }
  });

  it('stops working for a caller who has left', async () => {
    const points = [await at('1 Elm Street'), await at('9 Ivy Street')];
    const caller = { account: 'a', signal: AbortSignal.abort(new Error('left')) };
    await expect(geography.matrix({ sources: points, targets: points }, caller)).rejects.toThrow(
      'left',
    );
  });
});

describe('importing', () => {
  const site = createServer(async ({ url }, reply) =>
    url === '/town.osm.pbf' ? reply.end(await readFile(extract)) : reply.writeHead(404).end(),
  );
  const listening = once(site.listen(0, '127.0.0.1'), 'listening');
  const urlOf = (path) => listening.then(() => `http://127.0.0.1:${site.address().port}${path}`);
  afterAll(() => site.close());

  it('names what is wrong with a source, and leaves the old map working', async () => {
    const bytes = await readFile(extract);
    const fileOf = (name, data) =>
      writeFile(join(dataDir, name), data).then(() => join(dataDir, name));
    for (const [source, cause] of [
      [join(dataDir, 'absent'), 'no such file'],
      [await urlOf('/absent'), 'answered 404'],
      [await fileOf('xml', '<?xml version="1.0"?><osm/>'), 'not an .osm.pbf'],
      [await fileOf('cut', bytes.subarray(0, -50)), 'damaged or cut short'],
      [await fileOf('garbled', Buffer.from(bytes).fill(7, 500, 900)), 'damaged or cut short'],
    ]) {
      await expect(importMap({ db, dataDir, source })).rejects.toThrow(cause);
    }
    expect(await readdir(join(dataDir, 'maps'))).toHaveLength(1);
    expect(await at('12 Maple Street')).toMatchObject({ precision: 'address' });
  });

  it.skipIf(!canRoute)(
    'moves a running backend to a download that drives on the left',
    async () => {
      const progress = [];
      const source = await urlOf('/town.osm.pbf');
      await importMap({
        dataDir,
        source,
        driveOn: 'left',
        onProgress: (line) => progress.push(line),
      });
      await untilServed(({ demo }) => !demo);
      expect(progress).toContain('Reading the extract: 100%');
      expect(await meters('16 Elm Street', '10 Elm Street')).toBeLessThan(150);
      expect(await meters('10 Elm Street', '16 Elm Street')).toBeGreaterThan(300);
    },
  );

  it.skipIf(!hasRealMaps)('finds real addresses in Queens (needs ../shared/maps)', async () => {
    const { extract: source, queries } = querySet('Queens');
    await importMap({ db, dataDir, source });
    await untilServed(({ name }) => name === 'Queens Village');
    const wrong = [];
    for (const query of queries) if (!isRight(query, await search(query.q))) wrong.push(query.q);
    expect(wrong).toEqual([]);
    const placed = await geography.geocode(courierDay());
    expect(placed.filter((p) => p?.precision === 'address' && !p.ambiguous)).toHaveLength(200);
    expect(await readdir(join(dataDir, 'maps'))).toHaveLength(2);
  });
});
