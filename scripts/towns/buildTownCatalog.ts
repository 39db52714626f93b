import { MathUtils } from 'three';

import type { TownCatalog, TownRow } from '@/catalog/towns';
import { normalizeSearchText } from '@/helpers/textNormalization';

import type { SourceTown } from './readSourceTowns';
import regionNames from './regionNames.json';

type Region = TownCatalog['regions'][number];

/** Keyed by country code, and then by the GeoNames admin1 code. */
const STATE_NAMES: Record<string, Record<string, string>> = regionNames.stateNames;
const COUNTRY_ALIASES: Record<string, string> = regionNames.countryAliases;
const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

const MIN_POPULATION_WITH_ALIASES = 150_000;
/** A capitalized Latin name. This leaves out airport codes and machine transliterations. */
const ALIAS_PATTERN = /^(?=\p{Lu}\p{Ll})[\p{Script=Latin} .'-]{4,}$/u;

const createRegion = ({ countryCode, stateCode }: SourceTown): Region => {
  const stateName = STATE_NAMES[countryCode]?.[stateCode];
  const label = [stateName, COUNTRY_NAMES.of(countryCode)].filter(Boolean).join(', ');
  const postalCode = countryCode === 'US' ? stateCode : '';
  const words = [label, countryCode, postalCode, COUNTRY_ALIASES[countryCode]].join(' ');
  return { label, searchText: ` ${normalizeSearchText(words)}` };
};

const joinSearchTexts = (texts: string[]): string => `|${[...new Set(texts)].join('|')}|`;

const listSpellings = ({ name, asciiName }: SourceTown): string[] => {
  const foldedName = normalizeSearchText(name);
  return [
    foldedName,
    normalizeSearchText(asciiName),
    foldedName.replace(/\b(saint|sankt)\b/, 'st'),
    foldedName.replace(/\bst\b/, 'saint'),
  ];
};

const listAliases = (town: SourceTown): string[] =>
  town.alternateNames
    .filter((name) => ALIAS_PATTERN.test(name))
    .map(normalizeSearchText)
    .filter((alias) => !listSpellings(town).includes(alias));

/** Returns the other town of the country that best combines size and nearness. */
const findNearbyTown = (town: SourceTown, towns: SourceTown[]): SourceTown | undefined => {
  const longitudeScale = Math.cos(MathUtils.degToRad(town.latitudeDeg));
  const computeProminence = ({ latitudeDeg, longitudeDeg, population }: SourceTown): number =>
    population /
    ((latitudeDeg - town.latitudeDeg) ** 2 +
      ((longitudeDeg - town.longitudeDeg) * longitudeScale) ** 2);

  return towns
    .filter(({ countryCode, name }) => countryCode === town.countryCode && name !== town.name)
    .sort((first, second) => computeProminence(second) - computeProminence(first))[0];
};

/** `towns` must be sorted by population, largest first. */
export const buildTownCatalog = (towns: SourceTown[]): TownCatalog => {
  const regionsByLabel = new Map(towns.map(createRegion).map((region) => [region.label, region]));
  const regionLabels = [...regionsByLabel.keys()];
  const timeZones = [...new Set(towns.map(({ timeZone }) => timeZone))];
  const usedTitles = new Set<string>();

  const rows = towns.map((town) => {
    const { label } = createRegion(town);
    const row: TownRow = [
      town.name,
      regionLabels.indexOf(label),
      town.latitudeDeg,
      town.longitudeDeg,
      town.elevationM,
      timeZones.indexOf(town.timeZone),
    ];
    // The largest town of a name is the one that people know, and needs no neighbor.
    const title = `${town.name}, ${label}`;
    const nearbyTown = usedTitles.has(title) && findNearbyTown(town, towns);
    if (nearbyTown) row.push(nearbyTown.name);
    usedTitles.add(title);
    return row;
  });

  return {
    rows,
    searchNames: towns.map(listSpellings).map(joinSearchTexts),
    searchAliases: towns
      .filter(({ population }) => population >= MIN_POPULATION_WITH_ALIASES)
      .map(listAliases)
      .map(joinSearchTexts),
    regions: [...regionsByLabel.values()],
    timeZones,
  };
};
