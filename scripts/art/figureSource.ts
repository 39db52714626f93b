import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import type { Matrix3 } from 'three';

import { computeFigureToJ2000 } from '@/catalog/figureFrame';
import type { ArtAnchor, Catalog, Constellation } from '@/types/catalog';

import { ASSETS_DIRECTORY } from '../../dev/nodeAssets';

/** Side of a source's viewBox. */
export const FRAME_SIZE_PX = 512;

/** Pixels at or below this opacity (5% of 255) count as empty. */
export const EMPTY_ALPHA = 13;

const TEMPLATE = readFileSync(path.join(__dirname, 'template.svg'), 'utf8');
const ANCHOR_PATTERN = /<anchor starId="(\d+)" u="([-\d.]+)" v="([-\d.]+)"\/>/g;
const DRAWING_PATTERN = /<\/metadata>(.*)<\/svg>/s;

export interface Figure {
  /** With the anchors of the source file, which may be newer than the generated catalog. */
  constellation: Constellation;
  figureToJ2000: Matrix3;
  /** The source's elements, without the shared styles and filters. */
  drawing: string;
}

export const getSourcePath = (constellation: Constellation): string =>
  path.join(ASSETS_DIRECTORY, '..', constellation.artAsset);

export const formatAnchor = ({ starId, u, v }: ArtAnchor): string =>
  `<anchor starId="${starId}" u="${u.toFixed(4)}" v="${v.toFixed(4)}"/>`;

export const readFigure = (catalog: Catalog, record: Constellation): Figure => {
  const source = readFileSync(getSourcePath(record), 'utf8');
  const artAnchors = [...source.matchAll(ANCHOR_PATTERN)].map(([, starId = '', u, v]) => ({
    starId,
    u: Number(u),
    v: Number(v),
  }));
  const drawing = DRAWING_PATTERN.exec(source)?.[1];
  if (artAnchors.length !== 3 || drawing === undefined) {
    throw new Error(
      `${record.artAsset} needs <metadata> with 3 anchors; found ${artAnchors.length}`,
    );
  }
  const constellation = { ...record, artAnchors };
  return {
    constellation,
    drawing,
    figureToJ2000: computeFigureToJ2000(constellation, catalog.starsById),
  };
};

export const readAllFigures = (catalog: Catalog): Figure[] =>
  catalog.constellations.map((constellation) => readFigure(catalog, constellation));

export const findConstellation = (catalog: Catalog, id: string | undefined): Constellation => {
  const constellation = catalog.constellations.find((candidate) => candidate.id === id);
  if (!constellation) throw new Error(`Expected an IAU abbreviation such as Ori; received ${id}`);
  return constellation;
};

/** Returns the figure's opacity, one byte per pixel, at `sizePx` a side. */
export const rasterizeFigure = ({ drawing }: Figure, sizePx: number): Promise<Buffer> => {
  const svg = TEMPLATE.replace('<svg', `<svg width="${sizePx}" height="${sizePx}"`).replace(
    '<!-- drawing -->',
    drawing,
  );
  return sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
};
