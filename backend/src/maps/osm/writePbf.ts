import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { OsmElement, OsmNode, Tags } from './elements';

// Field numbers follow https://wiki.openstreetmap.org/wiki/PBF_Format.
const BLOCK_SIZE = 8000;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

type StringId = (text: string) => number;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

const tagPairs = (tags: Tags = {}, stringId: StringId) =>
  Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [[stringId(key), stringId(value)] as const],
  );

function denseNodes(nodes: OsmNode[], stringId: StringId): Uint8Array {
  return message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    const tags = nodes.flatMap((node) => [...tagPairs(node.tags, stringId).flat(), 0]);
    pbf.writePackedVarint(10, tags);
  });
}

function wayOrRelation(element: Exclude<OsmElement, OsmNode>, stringId: StringId): Uint8Array {
  return message((pbf) => {
    const pairs = tagPairs(element.tags, stringId);
    const [keys, values] = [pairs.map(([key]) => key), pairs.map(([, value]) => value)];
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, keys);
    pbf.writePackedVarint(3, values);
    if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
    const roles = element.members.map(({ role }) => stringId(role));
    const types = element.members.map(({ type }) => MEMBER_TYPES[type]);
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
    pbf.writePackedVarint(10, types);
  });
}

/** `elements` are all of one type. */
function dataBlock(elements: OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const stringId = (text: string) => {
    if (!strings.has(text)) strings.set(text, strings.size);
    return strings.get(text)!;
  };
  const group = message((pbf) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes(nodes, stringId));
    for (const element of elements) {
      if (element.type === 'node') continue;
      pbf.writeBytesField(element.type === 'way' ? 3 : 4, wayOrRelation(element, stringId));
    }
  });
  const table = message((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text)));
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function framed(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function* fileBlocks(elements: Iterable<OsmElement>): Generator<Buffer> {
  const features = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield framed('OSMHeader', features);
  let block: OsmElement[] = [];
  for (const element of elements) {
    if (block[0] && (block[0].type !== element.type || block.length === BLOCK_SIZE)) {
      yield framed('OSMData', dataBlock(block));
      block = [];
    }
    block.push(element);
  }
  if (block.length > 0) yield framed('OSMData', dataBlock(block));
}

/** Writes an `.osm.pbf`. Give nodes, then ways, then relations, each by rising id. */
export function writePbf(file: string, elements: Iterable<OsmElement>): Promise<void> {
  return writeFile(file, fileBlocks(elements));
}
