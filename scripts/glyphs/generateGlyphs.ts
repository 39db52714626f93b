import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import TinySDF from '@mapbox/tiny-sdf';
import { type Canvas, createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { GLYPH_ATLAS } from '@/rendering/labels/glyphAtlas';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/inter');
const FONT_FAMILY = 'Inter';
/** Smaller adjustments are invisible at label sizes. */
const MIN_KERNING_EM = 0.02;

const listCharacters = (first: string, last: string): string[] =>
  Array.from({ length: last.charCodeAt(0) - first.charCodeAt(0) + 1 }, (_, index) =>
    String.fromCharCode(first.charCodeAt(0) + index),
  );

const CHARACTERS = [
  ...listCharacters(' ', '~'),
  ...listCharacters('À', 'ÿ'),
  ...listCharacters('α', 'ω'),
  ...'°′″−–’¹²³⁴⁵⁶⁷⁸⁹',
];

class NodeTinySdf extends TinySDF {
  _createCanvas(size: number): Canvas {
    return createCanvas(size, size);
  }
}

const writeAtlas = async (): Promise<void> => {
  const { columnCount, rowCount, cellWidthPx, cellHeightPx, paddingPx } = GLYPH_ATLAS;
  if (CHARACTERS.length > columnCount * rowCount) {
    throw new RangeError(`GLYPH_ATLAS has too few cells for ${CHARACTERS.length} characters`);
  }
  const rasterizer = new NodeTinySdf({
    fontFamily: FONT_FAMILY,
    fontSize: GLYPH_ATLAS.fontSizePx,
    buffer: paddingPx,
    radius: GLYPH_ATLAS.distanceRangePx,
    cutoff: 1 - paddingPx / GLYPH_ATLAS.distanceRangePx,
  });
  const width = columnCount * cellWidthPx;
  const height = rowCount * cellHeightPx;
  const pixels = new Uint8Array(width * height);

  CHARACTERS.forEach((character, cellIndex) => {
    const glyph = rasterizer.draw(character);
    const cellLeft = (cellIndex % columnCount) * cellWidthPx;
    const cellTop = Math.floor(cellIndex / columnCount) * cellHeightPx;
    const glyphTop = GLYPH_ATLAS.baselinePx - glyph.glyphTop - paddingPx;
    glyph.data.forEach((value, index) => {
      const x = glyph.glyphLeft + (index % glyph.width);
      const y = glyphTop + Math.floor(index / glyph.width);
      if (x >= 0 && x < cellWidthPx && y >= 0 && y < cellHeightPx) {
        pixels[(cellTop + y) * width + cellLeft + x] = value;
      }
    });
  });

  await sharp(pixels, { raw: { width, height, channels: 1 } })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT_DIRECTORY, 'assets/textures/glyphs.png'));
};

const writeMetrics = async (): Promise<void> => {
  const context = createCanvas(1, 1).getContext('2d');
  context.font = `1000px ${FONT_FAMILY}`;
  const measureWidth = (text: string): number => Math.round(context.measureText(text).width);

  const letters = CHARACTERS.filter((character) => /[A-Za-z]/.test(character));
  const kerningEm: Record<string, number> = {};
  for (const first of letters) {
    for (const second of letters) {
      const pair = first + second;
      const offsetEm = (measureWidth(pair) - measureWidth(first) - measureWidth(second)) / 1000;
      if (Math.abs(offsetEm) >= MIN_KERNING_EM) kerningEm[pair] = offsetEm;
    }
  }

  const metrics = {
    characters: CHARACTERS.join(''),
    advancesEm: CHARACTERS.map((character) => measureWidth(character) / 1000),
    kerningEm,
  };
  const filepath = path.join(ROOT_DIRECTORY, 'src/rendering/labels/glyphMetrics.json');
  const formatOptions = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(JSON.stringify(metrics), formatOptions));
};

GlobalFonts.registerFromPath(
  path.join(FONT_DIRECTORY, '500Medium/Inter_500Medium.ttf'),
  FONT_FAMILY,
);
void Promise.all([
  writeAtlas(),
  writeMetrics(),
  copyFile(
    path.join(FONT_DIRECTORY, 'LICENSE_FONT'),
    path.join(ROOT_DIRECTORY, 'assets/licenses/Inter-OFL.txt'),
  ),
]);
