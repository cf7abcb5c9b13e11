import type { Region } from '@multistop/core/model';
import { labelOf } from '../../places/label';
import type { AddressStyle } from '../../places/street';
import { boundsOf } from '../bounds';
import type { OsmSource } from '../osm/elements';
import { addressStyleOf, drivingSideOf, type DrivingSide } from './customs';
import { listStreets } from './streetList';
import { surveyExtract } from './survey';
import { byVotes, vote, type Tally } from './tally';

/** The facts about a map that are small enough to keep in one file. */
export interface MapFacts {
  region: Omit<Region, 'demo'>;
  style: AddressStyle;
  driveOn: DrivingSide;
  addressCount: number;
}

/** Everything that is served from an extract, apart from its road graph. */
export async function compileAtlas(source: OsmSource) {
  const survey = await surveyExtract(source);
  const records = listStreets(survey);
  if (records.length === 0 || survey.lines.every(({ kind }) => kind === 'water')) {
    throw new Error('it holds no streets');
  }
  const style = addressStyleOf(survey, records);
  const towns: Tally = new Map();
  for (const { street, houses } of records) vote(towns, street.town, houses.length + 1);
  const busiest = records.reduce((a, b) => (b.houses.length > a.houses.length ? b : a));
  const sample = busiest.houses.findLast(([number]) => /^\d[\d-]+$/.test(number));
  const facts: MapFacts = {
    region: {
      name: byVotes(towns).find(Boolean) ?? 'Imported map',
      bounds: boundsOf([...survey.roads, ...survey.addresses]),
      sampleAddress: sample ? labelOf(busiest.street, style, sample).split(',')[0]! : null,
    },
    style,
    driveOn: drivingSideOf(survey),
    addressCount: survey.addresses.length,
  };
  return { facts, records, lines: survey.lines };
}
