/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const ASCII_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
};

/** Returns lower-case words without accents or punctuation: "St. John’s" becomes "st johns". */
export const normalizeSearchText = (name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ\u200b-\u200f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_SPELLINGS[character] ?? character)
    .replace(/[\s!-/:-@[-_{-~\u2010-\u206f]+/g, ' ')
    .trim();
