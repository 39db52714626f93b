import { SCENES, STAR_KEYS } from '../../dev/testing/skyScene';
import { computeCentroid, measureDistance, sumBrightness } from './support/picture';
import { expect, test } from './support/test';

const { betelgeuse, mira, rigel, sirius, vega } = STAR_KEYS;
/** 51 Pegasi, of magnitude 5.45. */
const ISOLATED_FAINT_STAR = 'star:113357';
const BRIGHT_STARS = { layers: [], magLimit: 3 };
const SMALL_VIEW = { widthPt: 200, heightPt: 200 };

const PROJECTION_SCENES = {
  'off center': { center: { altitudeDeg: 55, azimuthDeg: 180 } },
  'in a corner at 100°': { center: { altitudeDeg: -40, azimuthDeg: 190 }, fovDeg: 100 },
  'in landscape at a fractional pixel ratio': {
    center: { altitudeDeg: 20, azimuthDeg: 120 },
    widthPt: 400,
    heightPt: 200,
    pixelRatio: 2.625,
  },
  'as it rises, where refraction lifts it 9 pt': {
    utc: '2027-01-15T18:22Z',
    center: { altitudeDeg: 5, azimuthDeg: 110 },
    fovDeg: 20,
  },
  'in 1900, where proper motion shifts it': {
    utc: '1900-01-15T22:00Z',
    center: sirius,
    fovDeg: 20,
  },
};

for (const [name, scene] of Object.entries(PROJECTION_SCENES)) {
  test(`the shader and the TypeScript projection agree on Sirius ${name}`, async ({ sky }) => {
    const picture = await sky.render({ ...BRIGHT_STARS, ...scene });
    const expected = sky.locate(sirius, scene);
    const corePixels = picture
      .listPixels(expected, 12)
      .filter(({ brightness }) => brightness > 200);
    expect(measureDistance(computeCentroid(corePixels), expected)).toBeLessThan(0.4);
  });
}

for (const pixelRatio of [1, 2, 3]) {
  test(`a star is round at pixel ratio ${pixelRatio}`, async ({ sky }) => {
    const picture = await sky.render({ ...BRIGHT_STARS, ...SMALL_VIEW, center: vega, pixelRatio });
    const litPixels = picture
      .listPixels(picture.center, 25)
      .filter(({ brightness }) => brightness > 10);
    const radiusPx =
      pixelRatio * Math.max(...litPixels.map((pixel) => measureDistance(pixel, picture.center)));
    expect(litPixels.length / (Math.PI * radiusPx ** 2)).toBeGreaterThan(0.9);
  });

  test(`a faint star is steady while panning at pixel ratio ${pixelRatio}`, async ({ sky }) => {
    const { altitudeDeg, azimuthDeg } = sky.getCoordinates(ISOLATED_FAINT_STAR);
    const fluxes = [];
    for (const shiftDeg of [0, 0.05, 0.1, 0.15]) {
      const center = { altitudeDeg: altitudeDeg + shiftDeg, azimuthDeg: azimuthDeg + shiftDeg };
      const picture = await sky.render({
        ...SMALL_VIEW,
        layers: [],
        magLimit: 5.5,
        center,
        pixelRatio,
      });
      fluxes.push(sumBrightness(picture.listPixels(picture.center, 4)));
    }
    expect(Math.min(...fluxes) / Math.max(...fluxes)).toBeGreaterThan(0.93);
  });
}

test('a star just outside the view still glows into it', async ({ sky }) => {
  const { altitudeDeg, azimuthDeg } = sky.getCoordinates(sirius);
  const center = { altitudeDeg: altitudeDeg + 30.5, azimuthDeg };
  const picture = await sky.render({ ...BRIGHT_STARS, ...SMALL_VIEW, center });
  expect(picture.getPixel({ x: 100, y: 199 }).brightness).toBeGreaterThan(200);
});

test('Betelgeuse is orange and Rigel is blue-white', async ({ sky }) => {
  const picture = await sky.render(BRIGHT_STARS);
  const getRedRatio = (key) => {
    const { x, y } = sky.locate(key, {});
    const { red, blue } = picture.getPixel({ x: x + 4, y });
    return red / blue;
  };
  expect(getRedRatio(betelgeuse)).toBeGreaterThan(1.5);
  expect(getRedRatio(rigel)).toBeLessThan(0.9);
});

test('the magnitude limit culls a fainter star', async ({ sky }) => {
  const scene = { ...SMALL_VIEW, layers: [], center: mira, fovDeg: 20 };
  expect((await sky.render({ ...scene, magLimit: 6.5 })).getPeak()).toBeGreaterThan(30);
  expect((await sky.render({ ...scene, magLimit: 6.4 })).getPeak()).toBe(0);
});

test('stars appear in order of brightness through twilight', async ({ sky }) => {
  const capella = 'star:24608';
  const pleione = 'star:17851';
  const isVisible = async (center, utc) => {
    const picture = await sky.render({
      ...SMALL_VIEW,
      layers: ['atmosphere'],
      fovDeg: 20,
      center,
      utc,
    });
    return picture.getPeak() - picture.getPixel({ x: 70, y: 100 }).brightness > 20;
  };
  const visibilities = [];
  for (const utc of [SCENES.noon.utc, '2027-01-15T17:35Z', '2027-01-15T19:00Z']) {
    visibilities.push([await isVisible(capella, utc), await isVisible(pleione, utc)]);
  }
  expect(visibilities).toEqual([
    [false, false],
    [true, false],
    [true, true],
  ]);
});

test('the atmosphere dims a star near the horizon', async ({ sky }) => {
  const countCorePixels = async (utc) => {
    const picture = await sky.render({
      ...SMALL_VIEW,
      layers: ['atmosphere'],
      center: sirius,
      utc,
    });
    return picture.listPixels(picture.center, 10).filter(({ brightness }) => brightness > 200)
      .length;
  };
  expect(await countCorePixels('2027-01-15T18:30Z')).toBeLessThan(
    0.6 * (await countCorePixels('2027-01-15T23:00Z')),
  );
});
