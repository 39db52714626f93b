import moment from 'moment-timezone';

import { normalizeSearchText } from '@/helpers/textNormalization';

import { searchTowns, type TownCatalog } from './towns';

export interface TimeZoneEntry {
  timeZone: string;
  searchText: string;
}

/** Returns UTC and the zones of every country, without the legacy aliases. */
export const listTimeZones = (): TimeZoneEntry[] => {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  return ['UTC', ...new Set(countryZones.sort())].map((timeZone) => ({
    timeZone,
    searchText: normalizeSearchText(timeZone),
  }));
};

/** Returns the zones whose name contains `query`, and then the zones of the towns that it finds. */
export const searchTimeZones = (
  entries: TimeZoneEntry[],
  townCatalog: TownCatalog | null,
  query: string,
): string[] => {
  const foldedQuery = normalizeSearchText(query);
  const matches = [
    ...entries.filter(({ searchText }) => searchText.includes(foldedQuery)),
    ...(townCatalog ? searchTowns(townCatalog, query).map(({ place }) => place) : []),
  ];
  return [...new Set(matches.map(({ timeZone }) => timeZone))];
};
