import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { Vector3 } from 'three';

import { computeSeparationDeg, convertEquatorialToVector } from '@/astronomy/frames';
import { computeFigureToJ2000 } from '@/catalog/figureFrame';
import { loadCatalog } from '@/catalog/loadCatalog';

import { readDataAsset } from '../../dev/nodeAssets';
import {
  EMPTY_ALPHA,
  FRAME_SIZE_PX,
  getSourcePath,
  readAllFigures,
  readFigure,
} from './figureSource';
import { listLineStars, projectStarsToFrame } from './frameStars';

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const listFailingIds = (isValid) =>
  catalog.constellations.filter((constellation) => !isValid(constellation)).map(({ id }) => id);

/** Returns the directions of the figure's u and v axes on the sky. */
const getFigureAxes = (constellation) => {
  const figureToJ2000 = computeFigureToJ2000(constellation, catalog.starsById);
  return [0, 1].map((column) => new Vector3().setFromMatrix3Column(figureToJ2000, column));
};

it('has a source and an atlas tile for each of the 88 constellations', () => {
  expect(readAllFigures(catalog)).toHaveLength(88);
  expect(new Set(catalog.artTiles.map((tile) => tile.constellationId)).size).toBe(88);
});

it('draws most of each figure with paths that no other figure has', () => {
  const listPaths = (constellation) => [
    ...new Set(readFigure(catalog, constellation).drawing.match(/ d="[^"]+"/g)),
  ];
  const allPaths = catalog.constellations.flatMap(listPaths);
  const isOwnDrawing = (constellation) => {
    const paths = listPaths(constellation);
    const ownPaths = paths.filter((path) => allPaths.indexOf(path) === allPaths.lastIndexOf(path));
    // Small motifs, such as a leaf or a feather, recur.
    return ownPaths.join('').length > paths.join('').length / 2;
  };
  expect(listFailingIds(isOwnDrawing)).toEqual([]);
});

it('keeps each source under 12 KB', () => {
  expect(
    listFailingIds(
      (constellation) => readFileSync(getSourcePath(constellation)).length < 12 * 1024,
    ),
  ).toEqual([]);
});

it('has generated the anchors of the present sources', () => {
  expect(readAllFigures(catalog).map((figure) => figure.constellation)).toEqual(
    catalog.constellations,
  );
});

it('maps each anchor onto its star', () => {
  const areAnchorsOnStars = (constellation) =>
    constellation.artAnchors.every(({ starId, u, v }) => {
      const direction = new Vector3(u, v, 1).applyMatrix3(
        computeFigureToJ2000(constellation, catalog.starsById),
      );
      return (
        computeSeparationDeg(direction, convertEquatorialToVector(catalog.starsById.get(starId))) <
        0.001
      );
    });
  expect(listFailingIds(areAnchorsOnStars)).toEqual([]);
});

it('stretches and shears no figure, as a misplaced anchor would', () => {
  const isUndistorted = (constellation) => {
    const [right, down] = getFigureAxes(constellation);
    return (
      Math.abs(right.length() / down.length() - 1) < 0.02 &&
      Math.abs(computeSeparationDeg(right, down) - 90) < 1.5
    );
  };
  expect(listFailingIds(isUndistorted)).toEqual([]);
});

it('mirrors no figure', () => {
  // Seen from inside the sphere, right × down points away from the observer.
  const isUnmirrored = (constellation) => {
    const [right, down] = getFigureAxes(constellation);
    return right.cross(down).dot(convertEquatorialToVector(constellation)) > 0;
  };
  expect(listFailingIds(isUnmirrored)).toEqual([]);
});

it('has atlas pixels within 8 source pixels of every line star brighter than magnitude 4', async () => {
  const { data, info } = await sharp('assets/textures/art.png')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isDrawnAt = ({ figureBounds, atlasBounds, channelIndex }, pointPx) => {
    const fractions = [0, 1].map(
      (axis) =>
        (pointPx[axis] / FRAME_SIZE_PX - figureBounds[axis]) /
        (figureBounds[axis + 2] - figureBounds[axis]),
    );
    const [column, row] = fractions.map((fraction, axis) =>
      Math.floor(
        info.width * (atlasBounds[axis] + fraction * (atlasBounds[axis + 2] - atlasBounds[axis])),
      ),
    );
    const isInTile = fractions.every((fraction) => fraction >= 0 && fraction < 1);
    return isInTile && data[3 * (row * info.width + column) + channelIndex] > EMPTY_ALPHA;
  };
  const offsetsPx = Array.from({ length: 17 }, (_, index) => index - 8);
  const coversBrightStars = (constellation) => {
    const tile = catalog.artTiles.find(
      ({ constellationId }) => constellationId === constellation.id,
    );
    const brightStars = listLineStars(catalog, constellation).filter((star) => star.magnitude < 4);
    return projectStarsToFrame(readFigure(catalog, constellation), brightStars).every(
      ({ xPx, yPx }) =>
        offsetsPx.some((offsetX) =>
          offsetsPx.some((offsetY) => isDrawnAt(tile, [xPx + offsetX, yPx + offsetY])),
        ),
    );
  };
  expect(listFailingIds(coversBrightStars)).toEqual([]);
});
