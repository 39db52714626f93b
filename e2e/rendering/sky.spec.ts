import { SCENES, STAR_KEYS } from '../../dev/testing/skyScene';
import { computeCentroid, getMeanBrightness, measureDistance } from './support/picture';
import { expect, test } from './support/test';

const NO_STARS = { magLimit: -2, fontScale: 0, widthPt: 200, heightPt: 400 };
const ATMOSPHERE = { ...NO_STARS, layers: ['atmosphere'] };
const MILKY_WAY = { ...NO_STARS, layers: ['milkyWay'] };
/** The Sun is 3° below the horizon at azimuth 245°. */
const DUSK = { utc: '2027-01-15T17:25Z' };

const lookAt = (altitudeDeg, azimuthDeg) => ({ center: { altitudeDeg, azimuthDeg } });

/** Returns the largest difference in any channel between two adjacent pixels. */
const measureMaxStep = ({ data, width }) => {
  let maxStep = 0;
  for (let offset = 4 * width; offset < data.length; offset += 1) {
    const leftOffset = offset % (4 * width) < 4 ? offset : offset - 4;
    maxStep = Math.max(
      maxStep,
      Math.abs(data[offset] - data[leftOffset]),
      Math.abs(data[offset] - data[offset - 4 * width]),
    );
  }
  return maxStep;
};

test.describe('atmosphere', () => {
  test('is blue at noon and hides star labels, which return when it is off', async ({ sky }) => {
    const scene = { ...SCENES.noon, center: STAR_KEYS.vega };
    const { red, green, blue } = (await sky.render({ ...scene, ...ATMOSPHERE })).getPixel();
    expect(blue).toBeGreaterThan(Math.max(150, 1.3 * green, 2 * red));
    const dayLabels = await sky.renderDifference(
      { ...scene, layers: ['atmosphere'] },
      { layers: ['atmosphere', 'labels'] },
    );
    expect(dayLabels.getPeak(dayLabels.center, 60)).toBe(0);
    const airlessLabels = await sky.renderDifference(scene, { layers: ['labels'] });
    expect(airlessLabels.getPeak(airlessLabels.center, 60)).toBeGreaterThan(150);
  });

  test('darkens steadily from sunset to night', async ({ sky }) => {
    const brightnesses = [];
    for (const time of ['17:10', '17:25', '17:45', '18:05', '18:25', '19:00']) {
      const picture = await sky.render({
        ...ATMOSPHERE,
        ...lookAt(60, 0),
        utc: `2027-01-15T${time}Z`,
      });
      brightnesses.push(picture.getPixel().brightness);
    }
    expect(brightnesses).toEqual(
      [...new Set(brightnesses)].sort((first, second) => second - first),
    );
    expect(brightnesses.at(-1)).toBeLessThan(20);
  });

  test("glows warmly on the Sun's side at dusk", async ({ sky }) => {
    const sunSide = (await sky.render({ ...ATMOSPHERE, ...DUSK, ...lookAt(3, 245) })).getPixel();
    const farSide = (await sky.render({ ...ATMOSPHERE, ...DUSK, ...lookAt(3, 65) })).getPixel();
    expect(sunSide.red).toBeGreaterThan(2 * sunSide.blue);
    expect(farSide.red).toBeLessThan(farSide.blue);
  });

  test('glows faintly along the horizon at night', async ({ sky }) => {
    const picture = await sky.render({ ...ATMOSPHERE, ...lookAt(2, 0) });
    expect(picture.getPixel().brightness).toBeGreaterThan(
      2 * picture.getPixel({ x: 100, y: 0 }).brightness,
    );
    expect(picture.getPixel().brightness).toBeLessThan(60);
  });

  test('is dithered, so that no band of one value forms', async ({ sky }) => {
    const picture = await sky.render({ ...ATMOSPHERE, ...lookAt(30, 0), fovDeg: 20 });
    const column = Array.from(
      { length: picture.height },
      (_, y) => picture.getPixel({ x: 100, y }).blue,
    );
    const changeCount = column.filter((value, y) => y > 0 && value !== column[y - 1]).length;
    expect(changeCount).toBeGreaterThan(4 * new Set(column).size);
  });

  test('darkens during a total solar eclipse, even around the Sun', async ({ sky }) => {
    const picture = await sky.render({ ...SCENES.eclipse, ...ATMOSPHERE });
    expect(picture.getPixel().green).toBeLessThan(45);
  });
});

test.describe('Milky Way', () => {
  test('shows the Orion Nebula and ω Centauri at their catalog positions', async ({ sky }) => {
    for (const center of ['deepSky:M42', 'deepSky:NGC5139']) {
      const picture = await sky.render({ ...MILKY_WAY, center, fovDeg: 20 });
      const threshold = 0.8 * picture.getPeak(picture.center, 25);
      const pixels = picture
        .listPixels(picture.center, 25)
        .filter(({ brightness }) => brightness > threshold);
      // The view has 10 pt a degree.
      expect(measureDistance(computeCentroid(pixels), picture.center), center).toBeLessThan(3);
    }
  });

  const MAP_EDGES = {
    'the edge of its map': { raHours: 6, decDeg: 38 },
    'the north pole': { raHours: 0, decDeg: 89.9 },
    'the south pole': { raHours: 0, decDeg: -89.9 },
  };
  for (const [name, position] of Object.entries(MAP_EDGES)) {
    test(`has no seam at ${name}`, async ({ sky }) => {
      const picture = await sky.render({
        ...MILKY_WAY,
        heightPt: 200,
        fovDeg: 10,
        center: sky.getCoordinates(position),
      });
      expect(measureMaxStep(picture)).toBeLessThan(6);
    });
  }

  test('is bright in Cygnus at night, and absent in bright twilight', async ({ sky }) => {
    const measureBand = async (utc) => {
      const band = await sky.renderDifference(
        { ...ATMOSPHERE, center: 'star:102098', utc },
        { layers: ['atmosphere', 'milkyWay'] },
      );
      return getMeanBrightness(band.listPixels(band.center, 30));
    };
    expect(await measureBand('2027-01-15T19:00Z')).toBeGreaterThan(15);
    expect(await measureBand(DUSK.utc)).toBe(0);
  });
});

test.describe('landscape', () => {
  const LANDSCAPE = { ...NO_STARS, layers: ['atmosphere', 'horizon'] };

  test('is green by day and dark at night', async ({ sky }) => {
    const day = (await sky.render({ ...LANDSCAPE, ...SCENES.noon, ...lookAt(-25, 0) })).getPixel();
    expect(day.green).toBeGreaterThan(Math.max(60, day.red, day.blue));
    expect(
      (await sky.render({ ...LANDSCAPE, ...lookAt(-25, 0) })).getPixel().brightness,
    ).toBeLessThan(20);
  });

  test('dims a star below the horizon but leaves it visible', async ({ sky }) => {
    const peak = (await sky.render({ layers: ['horizon'], center: STAR_KEYS.vega })).getPeak();
    expect(peak).toBeGreaterThan(40);
    expect(peak).toBeLessThan(90);
  });

  test('has a level horizon line at altitude 0°', async ({ sky }) => {
    const picture = await sky.render({ ...NO_STARS, layers: ['horizon'], ...lookAt(0, 20) });
    for (const x of [3, 100, 197]) {
      const linePixels = picture.listPixels({ x, y: 200 }, 3).filter(({ red }) => red > 25);
      expect(computeCentroid(linePixels).y).toBeCloseTo(200, 0);
    }
  });

  test('has a sharp skyline at 20°', async ({ sky }) => {
    const picture = await sky.render({
      ...LANDSCAPE,
      ...DUSK,
      ...lookAt(0, 245),
      fovDeg: 10,
      pixelRatio: 2,
    });
    const column = Array.from(
      { length: 150 },
      (_, row) => picture.getPixel({ x: 100, y: 198 - row / 2 }).red,
    );
    expect(column.filter((red) => red > 140 && red < 220).length).toBeLessThanOrEqual(1);
    expect([column[0] < 140, column.at(-1) > 220]).toEqual([true, true]);
  });

  test('covers the ground without a crack, down to the nadir', async ({ sky }) => {
    for (const view of [lookAt(-90, 0), lookAt(-70, 1), lookAt(-66, 133)]) {
      const picture = await sky.render({ ...LANDSCAPE, ...SCENES.noon, ...view });
      expect(picture.listPixels().filter(({ green }) => green < 40)).toEqual([]);
    }
  });
});

test('the sky has no tear at the zenith, at the nadir or behind the camera at 100°', async ({
  sky,
}) => {
  for (const view of [lookAt(90, 0), lookAt(-90, 0), lookAt(-28, 0), lookAt(0, 90)]) {
    const picture = await sky.render({
      ...ATMOSPHERE,
      ...view,
      utc: '2027-01-15T19:00Z',
      fovDeg: 100,
      pixelRatio: 2,
    });
    expect(measureMaxStep(picture)).toBeLessThan(5);
  }
});
