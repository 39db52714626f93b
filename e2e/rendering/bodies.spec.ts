import { MathUtils } from 'three';

import { computeTurnDeg } from '@/camera/levelView';

import { readTable } from '../../benchmarks/ephemeris/compareTable';
import { SCENES, STAR_KEYS } from '../../dev/testing/skyScene';
import {
  computeCentroid,
  getMaxBrightness,
  getMeanBrightness,
  sumBrightness,
} from './support/picture';
import { expect, test } from './support/test';

/** The middle of a 400 pt view at 20°, magnified. */
const CLOSE_UP = {
  widthPt: 80,
  heightPt: 80,
  fovDeg: 4,
  pixelRatio: 4,
  layers: ['planets'],
  magLimit: -2,
};
const MOON = { ...CLOSE_UP, center: 'body:moon' };
const MOON_RADIUS_PT = 12;
/** Between the brightest earthshine and the darkest sunlit mare. */
const MIN_SUNLIT_RED = 50;

/** Returns the lit share of the disc, and the lit side's direction clockwise from the top. */
const measurePhase = (picture) => {
  const discPixels = picture.listPixels(picture.center, MOON_RADIUS_PT);
  const litPixels = discPixels.filter(({ red, blue }) => red > MIN_SUNLIT_RED && red > blue - 3);
  const { x, y } = computeCentroid(litPixels.map((pixel) => ({ ...pixel, brightness: 1 })));
  return {
    litFraction: litPixels.length / discPixels.length,
    directionDeg: MathUtils.radToDeg(Math.atan2(x - picture.center.x, picture.center.y - y)),
  };
};

const expectPhase = (picture, expectedFraction, expectedDirectionDeg) => {
  const { litFraction, directionDeg } = measurePhase(picture);
  expect(Math.abs(litFraction - expectedFraction)).toBeLessThan(0.03);
  expect(Math.abs(computeTurnDeg(directionDeg, expectedDirectionDeg))).toBeLessThan(5);
};

for (const [hemisphere, sign] of Object.entries({ northern: 1, southern: -1 })) {
  test(`the Moon's phase matches the reference table in the ${hemisphere} hemisphere`, async ({
    sky,
  }) => {
    const rows = readTable('src/astronomy/fixtures', 'bodies.csv')
      .filter((row) => row.body === 'moon' && Math.sign(row.latitude_deg) === sign)
      .filter((row) => Math.abs(row.illuminated_fraction - 0.5) < 0.42)
      .slice(-12);
    expect(rows).toHaveLength(12);
    for (const row of rows) {
      const position = {
        latitudeDeg: Number(row.latitude_deg),
        longitudeDeg: Number(row.longitude_deg),
      };
      const picture = await sky.render({ ...MOON, ...position, utc: row.time_utc });
      expectPhase(picture, row.illuminated_fraction, -row.bright_limb_from_zenith_deg);
    }
  });
}

test('one crescent faces the Sun from both Madrid and Cape Town', async ({ sky }) => {
  expectPhase(await sky.render({ ...MOON, utc: '2027-02-10T18:45Z' }), 0.16, 162);
  const capeTown = { latitudeDeg: -33.92, longitudeDeg: 18.42 };
  expectPhase(await sky.render({ ...MOON, ...capeTown, utc: '2027-02-10T18:15Z' }), 0.16, 246);
});

test('the full Moon in the south has its seas at the upper left and its highlands below', async ({
  sky,
}) => {
  const picture = await sky.render({ ...MOON, utc: '2027-01-22T00:00Z' });
  const oceanusProcellarum = getMeanBrightness(picture.listPixels({ x: 33, y: 35 }, 2));
  const southernHighlands = getMeanBrightness(picture.listPixels({ x: 41, y: 48 }, 2));
  const easternHighlands = getMeanBrightness(picture.listPixels({ x: 42, y: 42 }, 2));
  expect(oceanusProcellarum).toBeLessThan(0.75 * Math.min(southernHighlands, easternHighlands));
});

test("earthshine lights the crescent Moon's dark side", async ({ sky }) => {
  const picture = await sky.render({ ...MOON, utc: '2027-02-10T18:45Z' });
  const skyBrightness = picture.getPixel({ x: 40, y: 26 }).brightness;
  expect(getMeanBrightness(picture.listPixels({ x: 40, y: 34 }, 4))).toBeGreaterThan(
    skyBrightness + 12,
  );
});

test("Antares does not shine through the Moon's dark side", async ({ sky }) => {
  const occultation = {
    ...CLOSE_UP,
    utc: '2023-08-25T02:35Z',
    latitudeDeg: 39.74,
    longitudeDeg: -104.99,
    center: 'star:80763',
  };
  expect(
    (await sky.renderDifference({ ...occultation, layers: [] }, { magLimit: 3 })).getPeak(),
  ).toBe(255);
  const difference = await sky.renderDifference(occultation, { magLimit: 3 });
  expect(difference.getPeak(sky.locate('body:moon', occultation), 5)).toBe(0);
});

test('the Moon and the Sun do not touch before first contact', async ({ sky }) => {
  const scene = { ...SCENES.eclipse, ...CLOSE_UP, utc: '2027-08-02T08:10Z' };
  const picture = await sky.render(scene);
  expect(
    Math.min(...picture.listPixels(picture.center, 5.6).map(({ red }) => red)),
  ).toBeGreaterThan(240);
  expect(picture.getPeak(sky.locate('body:moon', scene), 5.6)).toBeLessThan(70);
});

test('the unlit Moon hides the Sun during totality', async ({ sky }) => {
  const picture = await sky.render({ ...SCENES.eclipse, ...CLOSE_UP });
  expect(picture.getPeak(picture.center, 5.5)).toBeLessThan(70);
});

test.describe('the lunar eclipse of 31 December 2028, high over Tokyo', () => {
  const TOKYO_MOON = { ...MOON, latitudeDeg: 35.7, longitudeDeg: 139.7 };

  test('darkens the eastern limb first', async ({ sky }) => {
    const scene = { ...TOKYO_MOON, utc: '2028-12-31T15:35Z' };
    const picture = await sky.render(scene);
    const eastward = sky
      .locate({ raHours: 7.5, decDeg: 23 }, scene)
      .sub(picture.center)
      .setLength(9);
    const measureLimb = (sign) => {
      const pixels = picture.listPixels(
        eastward.clone().multiplyScalar(sign).add(picture.center),
        2,
      );
      return Math.max(...pixels.map(({ green }) => green));
    };
    expect(measureLimb(1)).toBeLessThan(0.4 * measureLimb(-1));
  });

  test('leaves a dim red Moon during totality', async ({ sky }) => {
    const picture = await sky.render({ ...TOKYO_MOON, utc: '2028-12-31T16:52Z' });
    const { red, green } = picture.getPixel();
    expect(red).toBeGreaterThan(2 * green);
    expect(picture.getPeak(picture.center, MOON_RADIUS_PT)).toBeLessThan(170);
  });
});

test('the Sun darkens toward its limb and has a glare around it', async ({ sky }) => {
  const picture = await sky.render({ ...CLOSE_UP, center: 'body:sun' });
  expect(picture.getPixel({ x: 51.5, y: 40 }).blue).toBeLessThan(picture.getPixel().blue - 15);
  expect(picture.getPixel({ x: 25, y: 25 }).brightness).toBeGreaterThan(40);
});

test('Venus gives more light than Sirius, even as a crescent', async ({ sky }) => {
  const measureFlux = async (center) => {
    const scene = {
      center,
      utc: '2026-11-15T15:00Z',
      fovDeg: 20,
      layers: ['planets'],
      magLimit: -1,
      fontScale: 0,
    };
    const picture = await sky.render(scene);
    return sumBrightness(picture.listPixels(picture.center, 40));
  };
  expect(await measureFlux('body:venus')).toBeGreaterThan(await measureFlux(STAR_KEYS.sirius));
});

test('each planet has its own color', async ({ sky }) => {
  const expectedRedRatios = {
    mercury: [1, 1.3],
    venus: [1, 1.2],
    mars: [1.5, 3],
    jupiter: [1.03, 1.4],
    saturn: [1.1, 1.6],
    uranus: [0.7, 0.95],
    neptune: [0.4, 0.8],
  };
  for (const [bodyId, [minRatio, maxRatio]] of Object.entries(expectedRedRatios)) {
    const picture = await sky.render({ ...CLOSE_UP, center: `body:${bodyId}` });
    const pixels = picture.listPixels(picture.center, 5);
    const redRatio = pixels.reduce((sum, { red, blue }) => sum + red / blue, 0) / pixels.length;
    expect(redRatio, bodyId).toBeGreaterThan(minRatio);
    expect(redRatio, bodyId).toBeLessThan(maxRatio);
  }
});

test("Saturn's ring is edge-on in March 2025 and wide open in 2032", async ({ sky }) => {
  const measureRingShare = async (utc) => {
    const picture = await sky.render({ ...CLOSE_UP, center: 'body:saturn', utc });
    const pixels = picture.listPixels(picture.center, 13.5, 7);
    const threshold = 0.7 * getMaxBrightness(pixels);
    return pixels.filter(({ brightness }) => brightness > threshold).length / pixels.length;
  };
  expect(await measureRingShare('2025-03-23T12:00Z')).toBeLessThan(0.03);
  expect(await measureRingShare('2032-05-01T12:00Z')).toBeGreaterThan(0.12);
});
