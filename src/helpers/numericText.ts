/** No valid entry is longer, so a longer text is refused without being parsed. */
export const MAX_ENTRY_LENGTH = 100;

/** The zeros of Arabic, Persian, Devanagari and Bengali keyboards. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6];

const convertDigit = (character: string): string => {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find((candidate) => code >= candidate && code <= candidate + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
};

/**
 * Rewrites the digits, signs, quotes and spaces of keyboards and web pages in one upper-case
 * spelling. NFKC is applied to full-width forms only: it would also turn "4⁰" into "40".
 */
export const normalizeNumericText = (text: string): string =>
  text
    .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u09ef]/g, convertDigit)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[。\u066b]/g, '.')
    .replace(/[、\u060c]/g, ',')
    .replace(/[º˚⁰]/g, '°')
    .replace(/[′’‘ʹʼ´`]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
