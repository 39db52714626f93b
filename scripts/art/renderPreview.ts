import sharp, { type OverlayOptions } from 'sharp';

import type { Catalog } from '@/types/catalog';

import { type Figure, FRAME_SIZE_PX, rasterizeFigure } from './figureSource';
import { isInsideFrame, listLineStars, projectStarsToFrame } from './frameStars';
import type { Neighbor } from './neighbors';

const SKY_COLOR = '#060b1e';
const GRID_STEP_PX = 50;

// Red, green and blue gains of an additive layer.
const DRAFT_TINT = [0.75, 0.8, 0.85];
const FINAL_TINT = [0.36, 0.41, 0.5];
const NEIGHBOR_TINT = [0.5, 0.25, 0.05];

export interface PreviewOptions {
  sizePx: number;
  /** A draft is bright, with a grid and star letters. Otherwise the figure looks as in the app. */
  isDraft: boolean;
  neighbors: Neighbor[];
}

const createTintedLayer = async (
  alpha: Uint8Array,
  tint: number[],
  sizePx: number,
): Promise<OverlayOptions> => {
  const sidePx = Math.sqrt(alpha.length);
  const pixels = new Uint8Array(alpha.length * 3).map(
    (_, index) => (alpha[Math.floor(index / 3)] ?? 0) * (tint[index % 3] ?? 0),
  );
  const input = await sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: 3 } })
    .resize(sizePx)
    .toBuffer();
  return { input, raw: { width: sizePx, height: sizePx, channels: 3 }, blend: 'screen' };
};

const drawStarChart = (catalog: Catalog, figure: Figure): string[] => {
  const frameStars = projectStarsToFrame(figure, catalog.stars);
  const pointsById = new Map(frameStars.map(({ star, xPx, yPx }) => [star.id, `${xPx} ${yPx}`]));
  const lines = figure.constellation.lines.map(
    ([startId, endId]) =>
      `<path d="M${pointsById.get(startId)}L${pointsById.get(endId)}" stroke="#8af" stroke-width=".5" opacity=".6"/>`,
  );
  const dots = frameStars
    .filter((frameStar) => isInsideFrame(frameStar) && frameStar.star.magnitude < 5.5)
    .map(
      ({ star, xPx, yPx }) =>
        `<circle cx="${xPx}" cy="${yPx}" r="${3.4 - star.magnitude / 2}" fill="#fff"/>`,
    );
  const title = `<text x="8" y="504" font-size="18" fill="#9ab">${figure.constellation.name}</text>`;
  return [...lines, ...dots, title];
};

const drawDraftGuides = (catalog: Catalog, figure: Figure): string[] => {
  const grid = Array.from({ length: Math.floor(FRAME_SIZE_PX / GRID_STEP_PX) }, (_, index) => {
    const offsetPx = (index + 1) * GRID_STEP_PX;
    return `<path d="M${offsetPx} 0V${FRAME_SIZE_PX}M0 ${offsetPx}H${FRAME_SIZE_PX}" stroke="#4a6" stroke-width=".3" opacity=".6"/>
      <g font-size="8" fill="#6c8"><text x="${offsetPx}" y="8">${offsetPx}</text><text y="${offsetPx}">${offsetPx}</text></g>`;
  });
  const letters = projectStarsToFrame(figure, listLineStars(catalog, figure.constellation)).map(
    ({ star, xPx, yPx }) =>
      `<text x="${xPx + 4}" y="${yPx - 3}" font-size="9" fill="#fd4">${star.bayer ?? star.flamsteed ?? ''}</text>`,
  );
  return [...grid, ...letters];
};

/** Returns a PNG of the figure over its stars. */
export const renderPreview = async (
  catalog: Catalog,
  figure: Figure,
  { sizePx, isDraft, neighbors }: PreviewOptions,
): Promise<Buffer> => {
  const figureLayers = await Promise.all([
    ...neighbors.map(({ alpha }) => createTintedLayer(alpha, NEIGHBOR_TINT, sizePx)),
    createTintedLayer(
      await rasterizeFigure(figure, sizePx),
      isDraft ? DRAFT_TINT : FINAL_TINT,
      sizePx,
    ),
  ]);
  const elements = [
    ...drawStarChart(catalog, figure),
    ...(isDraft ? drawDraftGuides(catalog, figure) : []),
  ];
  const chart = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" font-family="sans-serif"
    viewBox="0 0 ${FRAME_SIZE_PX} ${FRAME_SIZE_PX}">${elements.join('')}</svg>`;
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: SKY_COLOR } })
    .composite([...figureLayers, { input: Buffer.from(chart) }])
    .png({ compressionLevel: 1 })
    .toBuffer();
};
