import { Vector3 } from 'three';

import { convertVectorToEquatorial } from '@/astronomy/frames';
import { computeFigureToJ2000 } from '@/catalog/figureFrame';

import { getObject, SCENES, STAR_KEYS } from '../../dev/testing/skyScene';
import { rasterizeFigure, readAllFigures } from '../../scripts/art/figureSource';
import { getMaxBrightness, getMeanBrightness, measureDistance } from './support/picture';
import { expect, test } from './support/test';

const { alnitak, betelgeuse, mira, sirius } = STAR_KEYS;
const NO_TEXT = { magLimit: -2, fontScale: 0, heightPt: 400 };

const isSelectionGreen = ({ red, green, blue }) =>
  green > 80 && green > 1.5 * red && green > 1.2 * blue;

/** Each line passes through its point, and leaves the second point free. */
const LINE_CASES = {
  // In January 2000 the coordinates of date are those of J2000.
  grid: [
    { raHours: 6, decDeg: 14 },
    { raHours: 6.1, decDeg: 14 },
  ],
  horizontalGrid: [
    { altitudeDeg: 30, azimuthDeg: 172 },
    { altitudeDeg: 31, azimuthDeg: 172 },
  ],
  ecliptic: [
    { raHours: 6, decDeg: 23.44 },
    { raHours: 6, decDeg: 22.5 },
  ],
  // Between Orion and Lepus.
  boundaries: [
    { raHours: 5.5, decDeg: -10.9 },
    { raHours: 5.5, decDeg: -10 },
  ],
};

for (const [layerName, [pointOnLine, freePoint]] of Object.entries(LINE_CASES)) {
  test(`the ${layerName} layer draws its line at the expected position`, async ({ sky }) => {
    const epoch = { utc: '2000-01-15T22:00Z' };
    const scene = {
      ...NO_TEXT,
      ...epoch,
      fovDeg: 20,
      center: sky.getCoordinates(freePoint, epoch),
    };
    const picture = await sky.render({ ...scene, layers: [layerName] });
    expect(picture.getPeak(sky.locate(pointOnLine, scene))).toBeGreaterThan(15);
    expect(picture.getPeak()).toBe(0);
  });
}

test('the equatorial grid is that of the date: in 2100 its pole is 0.46° from Polaris', async ({
  sky,
}) => {
  const scene = { ...NO_TEXT, utc: '2100-01-15T22:00Z', fovDeg: 20, center: STAR_KEYS.polaris };
  const picture = await sky.render({ ...scene, layers: ['grid'] });
  const pole = sky.locate({ altitudeDeg: 40.44, azimuthDeg: 0 }, scene);
  expect(picture.getPeak(pole, 1)).toBeGreaterThan(25);
  expect(measureDistance(pole, picture.center) / 20).toBeCloseTo(0.46, 1);
});

test('a constellation line ignores the magnitude limit and stops short of its stars', async ({
  sky,
}) => {
  const scene = { ...NO_TEXT, center: betelgeuse, layers: ['lines'] };
  const picture = await sky.render(scene);
  expect(picture.getPeak(sky.locate(alnitak, scene).lerp(picture.center, 0.5))).toBeGreaterThan(50);
  expect(picture.getPeak(picture.center, 5)).toBe(0);
  expect(picture.getPeak(picture.center, 10)).toBeGreaterThan(50);
});

test('a constellation line shows against the pale sky before sunset', async ({ sky }) => {
  // Halfway between Castor and Pollux, 4° above the horizon.
  const utc = '2027-01-15T16:45Z';
  const center = sky.getCoordinates({ raHours: 7.666, decDeg: 29.96 }, { utc });
  const scene = { ...NO_TEXT, utc, center, fovDeg: 20, pixelRatio: 2, layers: ['atmosphere'] };
  const lines = await sky.renderDifference(scene, { layers: ['atmosphere', 'lines'] });
  const greens = lines.listPixels(lines.center, 40).map(({ green }) => green);
  expect(Math.max(...greens)).toBeGreaterThan(30);
});

test('the asterisms layer joins Betelgeuse and Sirius', async ({ sky }) => {
  const scene = { ...NO_TEXT, center: betelgeuse, layers: ['asterisms'] };
  const picture = await sky.render(scene);
  expect(picture.getPeak(sky.locate(sirius, scene).lerp(picture.center, 0.5))).toBeGreaterThan(50);
});

test('a line that passes behind the camera draws no streak at 100°', async ({ sky }) => {
  // Opposite the middle of the line from Betelgeuse to Alnitak.
  const center = sky.getCoordinates({ raHours: 17.799, decDeg: -2.73 });
  const scene = { ...NO_TEXT, center, fovDeg: 100, layers: [], selectedKey: 'constellation:Ori' };
  expect(getMaxBrightness((await sky.render(scene)).listPixels())).toBe(0);
});

test('the finder circles are 0.5°, 2° and 4° across', async ({ sky }) => {
  const picture = await sky.render({ ...NO_TEXT, fovDeg: 20, layers: ['finderCircles'] });
  const litPixels = picture
    .listPixels(picture.center, 60)
    .filter(({ brightness }) => brightness > 140);
  const radiiPt = new Set(
    litPixels.map((pixel) => Math.round(measureDistance(pixel, picture.center))),
  );
  expect(radiiPt).toEqual(new Set([5, 20, 40]));
});

test('the Andromeda Galaxy has its true length and position angle', async ({ sky }) => {
  const scene = { ...NO_TEXT, center: 'deepSky:M31', fovDeg: 40, layers: ['deepSky'] };
  const picture = await sky.render(scene);
  // 89′ from the center, at position angles 35° and −35°.
  expect(picture.getPeak(sky.locate({ raHours: 0.789, decDeg: 42.48 }, scene))).toBeGreaterThan(60);
  expect(picture.getPeak(sky.locate({ raHours: 0.635, decDeg: 42.48 }, scene))).toBe(0);
});

test('a faint deep-sky object appears only in a narrow view', async ({ sky }) => {
  const scene = { ...NO_TEXT, center: 'deepSky:M1', layers: ['deepSky'] };
  expect((await sky.render({ ...scene, fovDeg: 60 })).getPeak(undefined, 8)).toBe(0);
  expect((await sky.render({ ...scene, fovDeg: 20 })).getPeak(undefined, 8)).toBeGreaterThan(60);
});

test.describe('figures', () => {
  const ORION = { ...NO_TEXT, center: 'constellation:Ori', fovDeg: 40, layers: ['art'] };

  test('Orion is drawn where its source has ink, and so is not mirrored', async ({ sky }) => {
    const sizePx = 24;
    const orion = getObject(sky.catalog, ORION.center);
    const figure = readAllFigures(sky.catalog).find(
      ({ constellation }) => constellation.id === orion.id,
    );
    const figureToJ2000 = computeFigureToJ2000(orion, sky.catalog.starsById);
    const picture = await sky.render(ORION);
    const peaks = [...(await rasterizeFigure(figure, sizePx)).entries()]
      .filter(([, grey]) => grey > 70)
      .map(
        ([index]) => new Vector3((index % sizePx) + 0.5, Math.floor(index / sizePx) + 0.5, sizePx),
      )
      .map((point) =>
        picture.getPeak(
          sky.locate(convertVectorToEquatorial(point.applyMatrix3(figureToJ2000)), ORION),
          3,
        ),
      );
    expect(peaks.length).toBeGreaterThan(30);
    expect(peaks.filter((peak) => peak > 15).length / peaks.length).toBeGreaterThan(0.95);
  });

  test('are brighter at the center, and brightest when selected', async ({ sky }) => {
    const measureBelt = async (changes) => {
      const scene = { ...ORION, ...changes };
      return getMeanBrightness(
        (await sky.render(scene)).listPixels(sky.locate(STAR_KEYS.alnilam, scene), 15),
      );
    };
    const centered = await measureBelt({});
    expect(await measureBelt({ center: 'constellation:Lep' })).toBeLessThan(0.8 * centered);
    expect(await measureBelt({ selectedKey: ORION.center })).toBeGreaterThan(1.15 * centered);
  });
});

test.describe('selection', () => {
  test('marks and draws a star beyond the magnitude limit', async ({ sky }) => {
    const picture = await sky.render({ ...NO_TEXT, layers: [], center: mira, selectedKey: mira });
    expect(picture.getPeak()).toBeGreaterThan(150);
    expect(
      picture.listPixels(picture.center, 12, 8).filter(isSelectionGreen).length,
    ).toBeGreaterThan(40);
  });

  for (const key of ['body:jupiter', 'deepSky:M13']) {
    test(`draws ${key} although its layer is off`, async ({ sky }) => {
      const picture = await sky.render({ ...NO_TEXT, layers: [], center: key, selectedKey: key });
      expect(picture.getPeak(picture.center, 5)).toBeGreaterThan(80);
    });
  }

  for (const key of ['constellation:Cas', 'asterism:bigDipper']) {
    test(`highlights the lines of ${key} although its layer is off`, async ({ sky }) => {
      const picture = await sky.render({ ...NO_TEXT, layers: [], center: key, selectedKey: key });
      expect(
        picture.listPixels(picture.center, 120).filter(isSelectionGreen).length,
      ).toBeGreaterThan(60);
      expect(getMaxBrightness(picture.listPixels(picture.center, 200, 120))).toBe(0);
    });
  }
});

test.describe('labels', () => {
  const listLabelPixels = async (sky, scene) => {
    const labels = await sky.renderDifference(
      { ...NO_TEXT, fontScale: 1, center: 'star:24608', fovDeg: 20, ...scene },
      { layers: ['labels'] },
    );
    return labels.listPixels(labels.center, 110).filter(({ brightness }) => brightness > 25);
  };

  test('are crisp at twice the text size', async ({ sky }) => {
    const normalPixels = await listLabelPixels(sky, { pixelRatio: 2 });
    const largePixels = await listLabelPixels(sky, { pixelRatio: 2, fontScale: 2 });
    expect(largePixels.length).toBeGreaterThan(2.5 * normalPixels.length);
    expect(largePixels.filter(({ brightness }) => brightness > 215).length).toBeGreaterThan(
      0.65 * largePixels.length,
    );
  });

  test('stand out from the daytime sky', async ({ sky }) => {
    const picture = await sky.render({
      ...SCENES.noon,
      center: 'body:saturn',
      layers: ['atmosphere', 'planets'],
    });
    const reds = picture.listPixels(picture.center, 50, 18).map(({ red }) => red);
    expect(Math.max(...reds) - Math.min(...reds)).toBeGreaterThan(140);
  });
});
