/**
 * Draws figures over their stars, side by side, and prints their measurements. With no
 * abbreviation it draws all of them.
 *
 * Usage: npm run art:preview -- [Ori Tau] --output FILE [--size 900] [--final] [--neighbors]
 */
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { loadCatalog } from '@/catalog/loadCatalog';
import type { Catalog } from '@/types/catalog';

import { readDataAsset } from '../../dev/nodeAssets';
import {
  EMPTY_ALPHA,
  type Figure,
  findConstellation,
  FRAME_SIZE_PX,
  rasterizeFigure,
  readAllFigures,
  readFigure,
} from './figureSource';
import { measureFigure } from './measureFigure';
import { type Neighbor, renderNeighbors } from './neighbors';
import { renderPreview } from './renderPreview';

const MAX_COLUMN_COUNT = 8;

const formatPercent = (fraction: number): string => `${Math.round(fraction * 100)}%`;

const printMeasurements = async (
  catalog: Catalog,
  figure: Figure,
  neighbors: Neighbor[],
): Promise<void> => {
  const alpha = await rasterizeFigure(figure, FRAME_SIZE_PX);
  const { coverage, meanAlpha, marginPx, uncoveredStarNames } = measureFigure(
    catalog,
    figure,
    alpha,
  );
  if (coverage === 0) return;
  const overlaps = neighbors.flatMap((neighbor) => {
    const sharedPixels = neighbor.alpha.filter(
      (value, index) => Math.min(value, alpha.readUInt8(index)) > EMPTY_ALPHA,
    );
    const overlap = sharedPixels.length / (coverage * alpha.length);
    return overlap > 0 ? [`${neighbor.constellationId} ${formatPercent(overlap)}`] : [];
  });
  console.log(
    `${figure.constellation.id}: coverage ${formatPercent(coverage)}, mean alpha ${meanAlpha.toFixed(2)},`,
    `margin ${marginPx} px, ${figure.drawing.length} bytes,`,
    `uncovered stars [${uncoveredStarNames.join(', ')}], overlaps [${overlaps.join(', ')}]`,
  );
};

const previewFigures = async (): Promise<void> => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      size: { type: 'string', default: '900' },
      final: { type: 'boolean', default: false },
      neighbors: { type: 'boolean', default: false },
    },
  });
  if (!values.output) throw new Error('--output FILE is required');
  const catalog = await loadCatalog(readDataAsset);
  const figures =
    positionals.length > 0
      ? positionals.map((id) => readFigure(catalog, findConstellation(catalog, id)))
      : readAllFigures(catalog);

  const previews: Buffer[] = [];
  for (const figure of figures) {
    const neighbors = values.neighbors
      ? await renderNeighbors(figure, readAllFigures(catalog))
      : [];
    const options = { sizePx: Number(values.size), isDraft: !values.final, neighbors };
    previews.push(await renderPreview(catalog, figure, options));
    await printMeasurements(catalog, figure, neighbors);
  }
  const across = Math.min(MAX_COLUMN_COUNT, Math.ceil(Math.sqrt(previews.length)));
  const sheet = previews.length > 1 ? sharp(previews, { join: { across } }) : sharp(previews[0]);
  await sheet.toFile(values.output);
};

void previewFigures();
