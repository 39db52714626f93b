/**
 * Prints the stars of a figure's frame. With `--span`, first writes new anchors to the source,
 * and creates the source if there is none.
 *
 * Usage: npm run art:project -- Ori [--span 400 --rotation=-20 --center 256,256]
 */
import { existsSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { Vector2 } from 'three';

import { loadCatalog } from '@/catalog/loadCatalog';
import type { ArtAnchor, Catalog, Constellation } from '@/types/catalog';

import { readDataAsset } from '../../dev/nodeAssets';
import { chooseAnchors } from './chooseAnchors';
import {
  findConstellation,
  formatAnchor,
  FRAME_SIZE_PX,
  getSourcePath,
  readFigure,
} from './figureSource';
import { type FrameStar, isInsideFrame, listLineStars, projectStarsToFrame } from './frameStars';

const writeAnchors = (
  catalog: Catalog,
  constellation: Constellation,
  anchors: ArtAnchor[],
): void => {
  const sourcePath = getSourcePath(constellation);
  const drawing = existsSync(sourcePath) ? readFigure(catalog, constellation).drawing : '\n';
  const header = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FRAME_SIZE_PX} ${FRAME_SIZE_PX}">`,
    `<title>${constellation.name}</title>`,
    '<metadata>',
    ...anchors.map(formatAnchor),
    '</metadata>',
  ];
  writeFileSync(sourcePath, `${header.join('\n')}${drawing}</svg>\n`);
};

const formatFrameStar = ({ star, xPx, yPx }: FrameStar): string =>
  [
    star.bayer ?? star.flamsteed ?? `HIP ${star.id}`,
    star.name,
    `m${star.magnitude.toFixed(1)}`,
    `(${Math.round(xPx)},${Math.round(yPx)})`,
  ]
    .filter(Boolean)
    .join(' ');

const printFrameStars = async (): Promise<void> => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      span: { type: 'string' },
      rotation: { type: 'string', default: '0' },
      center: { type: 'string', default: '256,256' },
    },
  });
  const catalog = await loadCatalog(readDataAsset);
  const constellation = findConstellation(catalog, positionals[0]);
  if (values.span) {
    const framing = {
      spanPx: Number(values.span),
      rotationDeg: Number(values.rotation),
      centerPx: new Vector2().fromArray(values.center.split(',').map(Number)),
    };
    writeAnchors(catalog, constellation, chooseAnchors(catalog, constellation, framing));
  }

  const figure = readFigure(catalog, constellation);
  const neighbors = catalog.constellations.filter((other) => other !== constellation);
  for (const owner of [constellation, ...neighbors]) {
    const frameStars = projectStarsToFrame(figure, listLineStars(catalog, owner)).filter(
      (frameStar) => owner === constellation || isInsideFrame(frameStar),
    );
    if (frameStars.length > 0)
      console.log(`${owner.id}: ${frameStars.map(formatFrameStar).join('; ')}`);
  }
};

void printFrameStars();
