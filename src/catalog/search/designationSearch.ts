import type { Catalog, Star } from '@/types/catalog';

import type { DesignationGroup } from './searchIndex';
import { GREEK_LETTER_NAMES } from './searchText';

const HIP_PATTERN = /^(hip )?(\d+)$/;
const FLAMSTEED_PATTERN = /^(\d+)(.+)$/;
const BAYER_PATTERN = /^([a-z]+)(?: (\d)\b)?(.*)$/;

const compareByMagnitude = (first: Star, second: Star): number =>
  first.magnitude - second.magnitude;

/** A complete abbreviation or name excludes the longer ones: `Leo` does not match Leo Minor. */
const listConstellationStars = (groups: DesignationGroup[], constellationQuery: string): Star[] => {
  const query = constellationQuery.replaceAll(' ', '');
  const exactGroup = groups.find(({ constellationTexts }) => constellationTexts.includes(query));
  if (exactGroup) return exactGroup.stars;

  return groups
    .filter(({ constellationTexts }) => constellationTexts.some((text) => text.startsWith(query)))
    .flatMap(({ stars }) => stars);
};

const findByFlamsteedNumber = (groups: DesignationGroup[], query: string): Star[] => {
  const [, number, constellationQuery] = FLAMSTEED_PATTERN.exec(query) ?? [];
  if (!constellationQuery) return [];

  return listConstellationStars(groups, constellationQuery)
    .filter(({ flamsteed }) => flamsteed === Number(number))
    .sort(compareByMagnitude);
};

/** A Latin letter comes before the Greek ones that it abbreviates: `a Cen` before `α Cen`. */
const findByBayerLetter = (groups: DesignationGroup[], query: string): Star[] => {
  const [, letterQuery = '', superscript = '', constellationQuery = ''] =
    BAYER_PATTERN.exec(query) ?? [];
  if (!constellationQuery && !Object.values(GREEK_LETTER_NAMES).includes(letterQuery)) return [];

  const latinLetters = [letterQuery, letterQuery.toUpperCase()];
  const greekLetters = Object.entries(GREEK_LETTER_NAMES)
    .filter(([, name]) => name.startsWith(letterQuery))
    .map(([letter]) => letter);
  const letters = [...latinLetters, ...greekLetters];
  const stars = listConstellationStars(groups, constellationQuery)
    .filter(
      ({ bayer }) => bayer && letters.includes(bayer.charAt(0)) && bayer.endsWith(superscript),
    )
    .sort(compareByMagnitude);
  return [
    ...stars.filter(({ bayer }) => bayer && latinLetters.includes(bayer.charAt(0))),
    ...stars,
  ];
};

/** A bare number must be complete. After `HIP`, the numbers that start with it match too. */
const findByHipNumber = ({ stars, starsById }: Catalog, query: string): Star[] => {
  const [, prefix, number = ''] = HIP_PATTERN.exec(query) ?? [];
  const exactStar = starsById.get(number);
  const completions = prefix ? stars.filter(({ id }) => id.startsWith(number)) : [];
  return exactStar ? [exactStar, ...completions] : completions;
};

/** Finds `HIP 32349`, `9 CMa`, `alpha 1 Cen` or `alp Canis Maj`. The result may repeat a star. */
export const findStarsByDesignation = (
  catalog: Catalog,
  groups: DesignationGroup[],
  queryWords: string[],
): Star[] => {
  const query = queryWords.join(' ');
  return [
    ...findByHipNumber(catalog, query),
    ...findByFlamsteedNumber(groups, query),
    ...findByBayerLetter(groups, query),
  ];
};
