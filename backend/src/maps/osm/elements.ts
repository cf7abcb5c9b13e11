export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** A file's first block. Its box is in nanodegrees. */
interface OsmHeader {
  type?: undefined;
  bbox: { left: number; right: number; top: number; bottom: number } | null;
}

/** Reads an extract from its start, a block at a time: nodes, then ways, then relations. */
export type OsmSource = () => AsyncIterable<OsmBlock> | Iterable<OsmBlock>;
type OsmBlock = (OsmElement | OsmHeader)[];
