/** Packs the figure sources into one atlas, and writes their anchors and tiles. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Region } from 'sharp';

import { loadCatalog } from '@/catalog/loadCatalog';
import type { ArtTile, UnitBounds } from '@/types/catalog';

import { ASSETS_DIRECTORY, readDataAsset } from '../../dev/nodeAssets';
import { FRAME_SIZE_PX, rasterizeFigure, readAllFigures } from './figureSource';
import { measureFigure } from './measureFigure';
import { ATLAS_SIZE_PX, CHANNEL_COUNT, packTiles, type TileLayout } from './packTiles';

/** 64 grey levels halve the file, and the figures are drawn too faintly to show the steps. */
const GREY_STEP = 4;

const normalizeRegion = ({ left, top, width, height }: Region, sizePx: number): UnitBounds =>
  [left, top, left + width, top + height].map((edgePx) =>
    Number((edgePx / sizePx).toFixed(6)),
  ) as UnitBounds;

const describeTile = ({
  figure,
  rasterSizePx,
  crop,
  channelIndex,
  left,
  top,
}: TileLayout): ArtTile => ({
  constellationId: figure.constellation.id,
  channelIndex,
  atlasBounds: normalizeRegion({ ...crop, left, top }, ATLAS_SIZE_PX),
  figureBounds: normalizeRegion(crop, rasterSizePx),
});

const drawTile = async (
  atlas: Buffer,
  { figure, rasterSizePx, crop, channelIndex, left, top }: TileLayout,
): Promise<void> => {
  const alpha = await rasterizeFigure(figure, rasterSizePx);
  for (let row = 0; row < crop.height; row += 1) {
    for (let column = 0; column < crop.width; column += 1) {
      const grey = alpha.readUInt8((crop.top + row) * rasterSizePx + crop.left + column);
      const pixelIndex = (top + row) * ATLAS_SIZE_PX + left + column;
      atlas[pixelIndex * CHANNEL_COUNT + channelIndex] = grey - (grey % GREY_STEP);
    }
  }
};

const generateArt = async (): Promise<void> => {
  const catalog = await loadCatalog(readDataAsset);
  const figures = readAllFigures(catalog);
  const boundedFigures = await Promise.all(
    figures.map(async (figure) => {
      const { boundsPx } = measureFigure(
        catalog,
        figure,
        await rasterizeFigure(figure, FRAME_SIZE_PX),
      );
      return { figure, boundsPx };
    }),
  );
  const { tiles, pixelsPerDeg } = packTiles(boundedFigures);

  const atlas = Buffer.alloc(ATLAS_SIZE_PX ** 2 * CHANNEL_COUNT);
  await Promise.all(tiles.map((tile) => drawTile(atlas, tile)));
  await sharp(atlas, {
    raw: { width: ATLAS_SIZE_PX, height: ATLAS_SIZE_PX, channels: CHANNEL_COUNT },
  })
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(ASSETS_DIRECTORY, 'textures', 'art.png'));

  const anchors = Object.fromEntries(
    figures.map(({ constellation }) => [constellation.id, constellation.artAnchors]),
  );
  await writeFile(
    path.join(ASSETS_DIRECTORY, 'data', 'art.jsondata'),
    JSON.stringify({ anchors, tiles: tiles.map(describeTile) }),
  );
  console.log(`Packed ${tiles.length} figures at ${pixelsPerDeg} pixels per degree`);
};

void generateArt();
