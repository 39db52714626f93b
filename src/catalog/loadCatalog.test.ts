import { findConstellationId } from '@/astronomy/constellationLookup';
import {
  computeSeparationDeg,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from '@/astronomy/frames';
import descriptions from '@/locales/en/descriptions.json';

import { readDataAsset } from '../../dev/nodeAssets';
import { loadCatalog } from './loadCatalog';
import { listShowpieces, SHOWPIECE_IDS } from './showpieces';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

it('rejects when an asset is truncated', async () => {
  const readText = async (name) => (name === 'deepSky' ? '[{"kind":' : readDataAsset(name));

  await expect(loadCatalog(readText)).rejects.toThrow(/JSON/);
});

describe('stars', () => {
  it('number 8,874, with unique ids', () => {
    expect(catalog.stars).toHaveLength(8874);
    expect(catalog.starsById.size).toBe(8874);
  });

  it('are sorted by magnitude, down to 6.5', () => {
    const magnitudes = catalog.stars.map(({ magnitude }) => magnitude);

    expect(magnitudes).toEqual([...magnitudes].sort((first, second) => first - second));
    expect(magnitudes.at(-1)).toBe(6.5);
  });

  it('are tier 1 if named and of magnitude 2.1 or brighter, except Toliman', () => {
    const expected = catalog.stars.filter(
      ({ name, magnitude }) => name && name !== 'Toliman' && magnitude <= 2.1,
    );

    expect(expected).toHaveLength(60);
    expect(catalog.stars.filter(({ labelTier }) => labelTier === 1)).toEqual(expected);
  });

  it('have their distance in light-years', () => {
    expect(catalog.starsById.get('32349')).toMatchObject({ name: 'Sirius', distanceLy: 8.6 });
  });
});

describe('constellations', () => {
  it('number 88', () => {
    expect(new Set(catalog.constellations.map(({ id }) => id)).size).toBe(88);
  });

  it('hold Serpens as one record with two labels', () => {
    const records = catalog.constellations.filter(({ id }) => id === 'Ser');

    expect(records.map(({ labelPositions }) => labelPositions.length)).toEqual([2]);
  });

  it('have their labels inside their boundaries', () => {
    const misplaced = catalog.constellations.filter(({ id, labelPositions }) =>
      labelPositions.some((position) => findConstellationId(position) !== id),
    );

    expect(misplaced).toEqual([]);
  });

  it('are divided by every boundary segment, within 0.05°', () => {
    const segments = catalog.boundaries
      .map((polyline) => polyline.map((vertex) => convertEquatorialToVector(vertex)))
      .flatMap((vertices) => vertices.slice(1).map((end, index) => [vertices[index], end]));

    const misplacedMidpoints = segments.flatMap(([start, end]) => {
      const midpoint = start.clone().add(end).normalize();
      const offset = start
        .clone()
        .cross(end)
        .setLength((0.05 * Math.PI) / 180);
      const [leftId, rightId] = [1, -1].map((side) =>
        findConstellationId(
          convertVectorToEquatorial(midpoint.clone().addScaledVector(offset, side)),
        ),
      );
      return leftId === rightId ? convertVectorToEquatorial(midpoint) : [];
    });

    expect(misplacedMidpoints).toEqual([]);
  });
});

describe.each(['constellations', 'asterisms'])('the lines of %s', (listName) => {
  it('join catalog stars', () => {
    const starIds = catalog[listName].flatMap(({ lines }) => lines.flat());

    expect(starIds.filter((id) => !catalog.starsById.has(id))).toEqual([]);
  });

  it('lie within radiusDeg of the center', () => {
    const isOutside = (figure, starId) =>
      computeSeparationDeg(
        convertEquatorialToVector(figure),
        convertEquatorialToVector(catalog.starsById.get(starId)),
      ) > figure.radiusDeg;

    expect(
      catalog[listName].filter((figure) => figure.lines.flat().some((id) => isOutside(figure, id))),
    ).toEqual([]);
  });
});

describe('deep-sky objects', () => {
  it('start with the 110 Messier objects', () => {
    expect(catalog.deepSkyObjects.slice(0, 110).map(({ id }) => id)).toEqual(
      Array.from({ length: 110 }, (_, index) => `M${index + 1}`),
    );
  });

  it('keep the sign of a declination between −1° and 0°', () => {
    expect(catalog.deepSkyObjects.find(({ id }) => id === 'M2').decDeg).toBeCloseTo(-0.82);
  });

  it('include every showpiece', () => {
    expect(listShowpieces(catalog).map(({ id }) => id)).toEqual(SHOWPIECE_IDS);
  });
});

it('describes the bodies, constellations, asterisms, brightest stars and named Messier objects', () => {
  const expectedKeys = [
    ...catalog.bodies,
    ...catalog.constellations,
    ...catalog.asterisms,
    ...catalog.stars.filter(({ labelTier, name }) => labelTier === 1 || name === 'Toliman'),
    ...catalog.deepSkyObjects.slice(0, 110).filter(({ name }) => name),
  ].map(({ kind, id }) => `${kind}_${id}`);

  expect(Object.keys(descriptions).sort()).toEqual(expectedKeys.sort());
});
