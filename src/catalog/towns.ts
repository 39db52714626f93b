import type { PlaceInput } from '@/helpers/placeRules';
import { normalizeSearchText } from '@/helpers/textNormalization';

export type TownRow = [
  name: string,
  regionIndex: number,
  latitudeDeg: number,
  longitudeDeg: number,
  elevationM: number,
  timeZoneIndex: number,
  nearbyTownName?: string,
];

/** The content of `towns.jsondata`. Its search texts are folded already, so it needs no index. */
export interface TownCatalog {
  /** Sorted by population, largest first. */
  rows: TownRow[];
  /** The spellings of each row's name, as "|zurich|zuerich|". */
  searchNames: string[];
  /** The names in other languages of the first rows, in the same form. */
  searchAliases: string[];
  /** Countries, or their states. Each word of `searchText` follows a space. */
  regions: { label: string; searchText: string }[];
  timeZones: string[];
}

export interface Town {
  rowIndex: number;
  place: PlaceInput;
  regionLabel: string;
  /** Set if another town of the region has the same name. */
  nearbyTownName: string | null;
}

const MAX_RESULT_COUNT = 40;
/** As in "Springfield Illinois United States". */
const MAX_REGION_WORD_COUNT = 4;

const createTown = ({ rows, regions, timeZones }: TownCatalog, rowIndex: number): Town => {
  const [name, regionIndex, latitudeDeg, longitudeDeg, elevationM, timeZoneIndex, nearbyTownName] =
    rows[rowIndex]!;
  return {
    rowIndex,
    place: { name, latitudeDeg, longitudeDeg, elevationM, timeZone: timeZones[timeZoneIndex]! },
    regionLabel: regions[regionIndex]!.label,
    nearbyTownName: nearbyTownName ?? null,
  };
};

const findIndices = (texts: string[], substring: string): number[] => {
  const indices: number[] = [];
  for (let index = 0; index < texts.length; index += 1) {
    if (texts[index]!.includes(substring)) indices.push(index);
  }
  return indices;
};

/** Returns row indices, best kind of match first, and by population within each kind. */
const findRows = (catalog: TownCatalog, name: string, regionWords: string[]): number[] => {
  const { rows, searchNames, searchAliases, regions } = catalog;
  const isRegionMatched = regions.map(({ searchText }) =>
    regionWords.every((word) => searchText.includes(` ${word}`)),
  );
  if (!isRegionMatched.includes(true)) return [];

  const nameMatches = findIndices(searchNames, name);
  const aliasMatches = findIndices(searchAliases, `|${name}`);
  const matchKinds: [candidates: number[], texts: string[], substring: string][] = [
    [nameMatches, searchNames, `|${name}|`],
    [aliasMatches, searchAliases, `|${name}|`],
    [nameMatches, searchNames, `|${name}`],
    [nameMatches, searchNames, ` ${name}`],
    [aliasMatches, searchAliases, `|${name}`],
    [nameMatches, searchNames, name],
  ];

  const rowIndices = new Set<number>();
  for (const [candidates, texts, substring] of matchKinds) {
    for (const rowIndex of candidates) {
      if (texts[rowIndex]!.includes(substring) && isRegionMatched[rows[rowIndex]![1]]) {
        rowIndices.add(rowIndex);
        if (rowIndices.size === MAX_RESULT_COUNT) return [...rowIndices];
      }
    }
  }
  return [...rowIndices];
};

/** `query` is a name or its start, which a country or a state may follow: "Paris, Texas". */
export const searchTowns = (catalog: TownCatalog, query: string): Town[] => {
  const nameWords = normalizeSearchText(query).split(' ').filter(Boolean);
  const regionWords: string[] = [];
  while (nameWords.length > 0 && regionWords.length <= MAX_REGION_WORD_COUNT) {
    const rowIndices = findRows(catalog, nameWords.join(' '), regionWords);
    if (rowIndices.length > 0) return rowIndices.map((rowIndex) => createTown(catalog, rowIndex));
    regionWords.push(...nameWords.splice(-1));
  }
  return [];
};
