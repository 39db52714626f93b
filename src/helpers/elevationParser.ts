import { MAX_ENTRY_LENGTH, normalizeNumericText } from './numericText';

/** Each value is a key of `places:errors`. */
export type ElevationError = 'elevationSyntax' | 'elevationAmbiguous' | 'textTooLong';

const METERS_PER_FOOT = 0.3048;

const ELEVATION_PATTERN = /^([+-]?) ?(\d+(?:[.,]\d*)?) ?(?:M|METERS?|METRES?|(FT|FEET|'))?$/;
const THOUSANDS_PATTERN = /^([+-]? ?[1-9]\d?)[, '](\d{3})(?!\d)/;
/** "1.250" is 1,250 in half of the world, and 1.25 in the other half. */
const AMBIGUOUS_PATTERN = /^[1-9]\d?\.\d{3}(?!\d)/;

/** Returns meters, or the cause of the refusal. An empty text is sea level. Checks no range. */
export const parseElevation = (text: string): number | ElevationError => {
  if (text.length > MAX_ENTRY_LENGTH) return 'textTooLong';
  const normalizedText = normalizeNumericText(text).replace(THOUSANDS_PATTERN, '$1$2');
  if (normalizedText === '') return 0;
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return 'elevationAmbiguous';

  const [, sign, numberText, feetUnit] = ELEVATION_PATTERN.exec(normalizedText) ?? [];
  if (!numberText) return 'elevationSyntax';
  return Number(sign + numberText.replace(',', '.')) * (feetUnit ? METERS_PER_FOOT : 1);
};
