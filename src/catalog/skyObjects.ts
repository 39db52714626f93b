import type { Catalog, DeepSkyObject, SkyObject, SkyObjectKey, Star } from '@/types/catalog';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const formatBayerLetter = (bayer: string): string =>
  bayer.replace(/\d/, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));

const getStarDesignations = (star: Star): string[] => {
  const { id, bayer, flamsteed, designationConstellationId } = star;
  const designations: string[] = [];
  if (bayer) designations.push(`${formatBayerLetter(bayer)} ${designationConstellationId}`);
  if (flamsteed) designations.push(`${flamsteed} ${designationConstellationId}`);
  designations.push(`HIP ${id}`);
  return designations;
};

/** Returns the catalog designations, best known first: `['α CMa', '9 CMa', 'HIP 32349']`. */
export const getObjectDesignations = (object: SkyObject): string[] => {
  switch (object.kind) {
    case 'star':
      return getStarDesignations(object);
    case 'deepSky':
      return object.designations;
    case 'constellation':
      return [object.id];
    case 'asterism':
    case 'body':
      return [];
  }
};

/** Returns the proper name, or else the best known designation. */
export const getObjectName = (object: SkyObject): string =>
  object.name ?? getObjectDesignations(object)[0] ?? object.id;

export const isMessierObject = ({ id }: DeepSkyObject): boolean => /^M\d/.test(id);

export const getObjectKey = ({ kind, id }: SkyObject): SkyObjectKey => `${kind}:${id}`;

/** Returns null if `catalog` has no object with `key`. */
export const findObjectByKey = (catalog: Catalog, key: SkyObjectKey): SkyObject | null => {
  const [kind, id = ''] = key.split(':');
  if (kind === 'star') return catalog.starsById.get(id) ?? null;

  const { bodies, constellations, asterisms, deepSkyObjects } = catalog;
  const objects = [...bodies, ...constellations, ...asterisms, ...deepSkyObjects];
  return objects.find((object) => object.kind === kind && object.id === id) ?? null;
};
