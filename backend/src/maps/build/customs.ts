import type { AddressStyle } from '../../places/street';
import { nameKey } from '../../places/tokens';
import type { StreetRecord } from './streetList';
import type { Survey } from './survey';
import { byVotes } from './tally';

export type DrivingSide = 'left' | 'right';

const LEFT_DRIVING =
  `AG AI AU BB BD BM BN BS BT BW CK CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP
  KE KI KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NP NR NZ PG PK SB SC SG SR SZ TC TH TL TO TT TV TZ
  UG VC VG VI WS ZA ZM ZW`.split(/\s+/);

/** English and French street words: the languages that put the number first. */
const NUMBER_FIRST_NAME = /\b(street|road|avenue|drive|lane|close|court|way|rue|chemin|impasse)\b/i;

const countryOf = (survey: Survey) => byVotes(survey.countries)[0];

export const drivingSideOf = (survey: Survey): DrivingSide =>
  LEFT_DRIVING.includes(countryOf(survey) ?? '') ? 'left' : 'right';

function countryNames(code: string): string[] {
  const { language } = new Intl.Locale('und', { region: code }).maximize();
  const named = (locale: string, style: 'long' | 'short') =>
    new Intl.DisplayNames(locale, { type: 'region', style }).of(code) ?? code;
  return [code, named('en', 'long'), named('en', 'short'), named(language, 'long')];
}

export function addressStyleOf(survey: Survey, records: StreetRecord[]): AddressStyle {
  const fitting = records.filter(({ street }) => NUMBER_FIRST_NAME.test(street.names[0]!));
  const country = countryOf(survey);
  const names = [...survey.regions, ...(country ? countryNames(country) : []), 'USA'];
  // People write "Queens" for Queens County.
  const bare = names.map((name) => name.replace(/^(County|City of) | (County|City)$/, ''));
  return {
    numberFirst: fitting.length > records.length / 4,
    regions: [...new Set([...names, ...bare].map(nameKey))].filter(Boolean),
  };
}
