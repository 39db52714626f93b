import type { Coordinates } from './coordinateFormat';
import { MAX_ENTRY_LENGTH, normalizeNumericText } from './numericText';

export type Axis = 'latitude' | 'longitude';

/** Each value is a key of `places:errors`. */
export type CoordinateError =
  | `${Axis}Empty`
  | `${Axis}Hemisphere`
  | 'coordinateSyntax'
  | 'signAndHemisphere'
  | 'sexagesimalRange'
  | 'textTooLong';

const HEMISPHERE_SIGNS: Record<Axis, Record<string, number>> = {
  latitude: { N: 1, S: -1 },
  longitude: { E: 1, W: -1 },
};

/** A hemisphere letter, a sign, the unsigned angle and a hemisphere letter. */
const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;

/** Degrees; degrees and minutes; degrees, minutes and seconds. Only the last has a fraction. */
const ANGLE_PATTERNS = [
  /^(\d+[.,]?\d*|[.,]\d+) ?°?$/,
  /^(\d+)(?: ?[°:] ?| )(\d+(?:[.,]\d+)?) ?'?$/,
  /^(\d+)(?: ?[°:] ?| )(\d+)(?: ?[':] ?| )(\d+(?:[.,]\d+)?) ?"?$/,
];

/** Punctuation, a space, or the empty position after a latitude's hemisphere letter. */
const PAIR_SEPARATOR_PATTERN = / ?[,;/] ?| |(?<=[NS])/g;

const normalizeCoordinateText = (text: string): string =>
  normalizeNumericText(text)
    .replace(/DEG(REES?)?/g, '°')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(/^[([] ?(.*?) ?[)\]]$/, '$1');

const parseUnsignedAngle = (angleText: string): number | CoordinateError => {
  const match = ANGLE_PATTERNS.map((pattern) => pattern.exec(angleText)).find(Boolean);
  if (!match) return 'coordinateSyntax';
  const [degrees = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((numberText) => Number(numberText.replace(',', '.')));
  if (minutes >= 60 || seconds >= 60) return 'sexagesimalRange';
  return degrees + minutes / 60 + seconds / 3600;
};

const parseNormalizedCoordinate = (text: string, axis: Axis): number | CoordinateError => {
  if (text === '') return `${axis}Empty`;
  const [, prefix = '', sign = '', angleText = '', suffix = ''] =
    COORDINATE_PATTERN.exec(text) ?? [];
  const angleDeg = parseUnsignedAngle(angleText);
  if (typeof angleDeg === 'string') return angleDeg;
  if (prefix && suffix) return 'coordinateSyntax';

  const hemisphere = prefix || suffix;
  if (!hemisphere) return sign === '-' ? -angleDeg : angleDeg;
  const hemisphereSign = HEMISPHERE_SIGNS[axis][hemisphere];
  if (!hemisphereSign) return `${axis}Hemisphere`;
  return sign ? 'signAndHemisphere' : hemisphereSign * angleDeg;
};

/** Returns signed degrees, north and east positive, or the cause of the refusal. Checks no range. */
export const parseCoordinate = (text: string, axis: Axis): number | CoordinateError =>
  text.length > MAX_ENTRY_LENGTH
    ? 'textTooLong'
    : parseNormalizedCoordinate(normalizeCoordinateText(text), axis);

const parseHalves = (latitudeText: string, longitudeText: string): Coordinates | null => {
  const latitudeDeg = parseNormalizedCoordinate(latitudeText, 'latitude');
  const longitudeDeg = parseNormalizedCoordinate(longitudeText, 'longitude');
  if (typeof latitudeDeg === 'string' || typeof longitudeDeg === 'string') return null;
  return { latitudeDeg, longitudeDeg };
};

/**
 * Reads "latitude, longitude", or the reverse order if hemisphere letters mark it. Returns null
 * for a single coordinate ("40,42"), and for a text that splits in several ways ("40,42,3").
 */
export const parseCoordinatePair = (text: string): Coordinates | null => {
  if (parseCoordinate(text, 'latitude') !== 'coordinateSyntax') return null;
  const pairText = normalizeCoordinateText(text);
  const [pair, ...otherPairs] = [...pairText.matchAll(PAIR_SEPARATOR_PATTERN)].flatMap((match) => {
    const firstHalf = pairText.slice(0, match.index);
    const secondHalf = pairText.slice(match.index + match[0].length);
    return parseHalves(firstHalf, secondHalf) ?? parseHalves(secondHalf, firstHalf) ?? [];
  });
  if (!pair) return null;
  const isUnambiguous = otherPairs.every(
    ({ latitudeDeg, longitudeDeg }) =>
      latitudeDeg === pair.latitudeDeg && longitudeDeg === pair.longitudeDeg,
  );
  return isUnambiguous ? pair : null;
};
