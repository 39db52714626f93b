import glyphMetrics from './glyphMetrics.json';

const KERNING_EM: Partial<Record<string, number>> = glyphMetrics.kerningEm;
const REPLACEMENT_CELL_INDEX = glyphMetrics.characters.indexOf('?');

export interface Glyph {
  cellIndex: number;
  /** From the start of the text. */
  penEm: number;
  advanceEm: number;
}

export interface ShapedText {
  /** Spaces have no glyph. */
  glyphs: Glyph[];
  widthEm: number;
}

export const shapeText = (text: string, letterSpacingEm: number): ShapedText => {
  const glyphs: Glyph[] = [];
  let penEm = 0;
  let previousCharacter = '';
  for (const character of text) {
    const foundIndex = glyphMetrics.characters.indexOf(character);
    const cellIndex = foundIndex < 0 ? REPLACEMENT_CELL_INDEX : foundIndex;
    const advanceEm = glyphMetrics.advancesEm[cellIndex]!;
    penEm += KERNING_EM[previousCharacter + character] ?? 0;
    if (character !== ' ') glyphs.push({ cellIndex, penEm, advanceEm });
    penEm += advanceEm + letterSpacingEm;
    previousCharacter = character;
  }
  return { glyphs, widthEm: penEm - letterSpacingEm };
};
