import {
  closeSheet,
  expectViewDirection,
  openApp,
  readViewDirection,
  restartApp,
  tapButton,
  tapSwitch,
} from './support/app';
import { projectIndependently } from './support/independentProjection';
import { readPixelsAround } from './support/pixels';
import { expect, test } from './support/test';
import { dragFinger, moveFingers } from './support/touch';

// Refracted positions in Madrid from astronomy-engine's `Horizon`, which the app does not call.
const SIRIUS = { altitudeDeg: 29.864, azimuthDeg: 157.627 };
const JUPITER = { altitudeDeg: 26.962, azimuthDeg: 94.311 };
const VEGA_BEFORE_DAWN = {
  startUtc: '2027-01-16T05:30:00Z',
  altitudeDeg: 27.15,
  azimuthDeg: 60.75,
};
const VEGA_AT_NOON = { altitudeDeg: 76.39, azimuthDeg: 268.88 };

const SCREEN_CENTER = { x: 195, y: 422 };

const findBrightCentroid = async (page, point) => {
  const pixels = (await readPixelsAround(page, point, 7)).filter(({ red }) => red > 150);
  const computeMean = (axis) => pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;
  return { x: computeMean('x'), y: computeMean('y') };
};

/** Counts the white pixels of text beside the centered star. The reticle is dimmer. */
const countLabelPixels = async (page) =>
  (await readPixelsAround(page, SCREEN_CENTER, 45)).filter(
    ({ x, y, red }) => red > 200 && Math.hypot(x - SCREEN_CENTER.x, y - SCREEN_CENTER.y) > 8,
  ).length;

for (const [name, direction] of Object.entries({ Sirius: SIRIUS, Jupiter: JUPITER })) {
  test(`draws ${name} within 2 pt of its position, and opens its sheet from there`, async ({
    page,
  }) => {
    const center = { altitudeDeg: 5, azimuthDeg: Math.round(direction.azimuthDeg) + 17 };
    // The sky turns 2 pt in 75 s, so the clock stands still.
    await openApp(page, center);
    await page.evaluate(() => {
      window.fakeServices.clock.getNowMs = () => Date.parse('2027-01-15T22:00:00Z');
    });
    const expectedPoint = projectIndependently(direction, center, 60, page.viewportSize());

    await expect
      .poll(async () => {
        const { x, y } = await findBrightCentroid(page, expectedPoint);
        return Math.hypot(x - expectedPoint.x, y - expectedPoint.y);
      })
      .toBeLessThan(2);

    await page.touchscreen.tap(expectedPoint.x, expectedPoint.y);
    const sheet = page.getByRole('dialog', { name });
    await expect(sheet).toContainText(`${direction.altitudeDeg.toFixed(1)}°`);
    await expect(sheet).toContainText(`${direction.azimuthDeg.toFixed(1)}°`);
  });
}

for (const [name, scene] of Object.entries({ Sirius: SIRIUS, Vega: VEGA_BEFORE_DAWN })) {
  test(`labels ${name} at night, until star labels are switched off`, async ({ page }) => {
    await openApp(page, { ...scene, settings: { fovDeg: 25, magLimit: 3 } });
    await expect.poll(() => countLabelPixels(page)).toBeGreaterThan(15);
    await tapSwitch(page, 'Star labels');
    await expect.poll(() => countLabelPixels(page)).toBeLessThan(5);
  });
}

test('hides star labels in the blue sky of a manual noon, until the atmosphere is off', async ({
  page,
}) => {
  await openApp(page, {
    ...VEGA_AT_NOON,
    startUtc: '2027-01-15T11:24:00Z',
    settings: { layers: { lines: false } },
  });
  await tapButton(page, /^Time:/);
  await page.getByRole('dialog').getByText('+1 h').tap();
  await closeSheet(page);

  const [{ red, blue }] = await readPixelsAround(page, { x: 60, y: 300 }, 0);
  expect(blue).toBeGreaterThan(Math.max(120, 1.5 * red));
  expect(await countLabelPixels(page)).toBe(0);

  await tapSwitch(page, 'Atmosphere');
  await expect.poll(() => countLabelPixels(page)).toBeGreaterThan(15);
});

test('draws the grid after its switch is tapped, and again after a restart', async ({ page }) => {
  const countLitPixels = async () =>
    (await readPixelsAround(page, SCREEN_CENTER, 150)).filter(({ green }) => green > 22).length;
  const layers = { lines: false, milkyWay: false, atmosphere: false };
  await openApp(page, { altitudeDeg: 40, azimuthDeg: 0, settings: { layers } });
  await expectViewDirection(page, 40, 0);
  const countWithoutGrid = await countLitPixels();

  await tapSwitch(page, 'Grid');
  await expect.poll(countLitPixels).toBeGreaterThan(countWithoutGrid + 1000);

  await restartApp(page);
  await expectViewDirection(page, 40, 0);
  await expect(page.getByRole('switch', { name: 'Grid' })).toBeChecked();
  await expect.poll(countLitPixels).toBeGreaterThan(countWithoutGrid + 1000);
});

test('follows touch gestures', async ({ page }) => {
  await openApp(page, { altitudeDeg: 0, azimuthDeg: 180 });
  await expectViewDirection(page, 0, 180);

  await test.step('a drag keeps the sky under the finger', async () => {
    const liftFinger = await moveFingers(page, [{ from: SCREEN_CENTER, to: { x: 389, y: 422 } }]);
    await expectViewDirection(page, 0, 150.1);
    await liftFinger();
  });

  await test.step('the compass button resumes tracking', async () => {
    await tapButton(page, 'Compass mode: paused');
    await expectViewDirection(page, 0, 180);
  });

  await test.step('a pinch zooms to the limit, and tracking continues', async () => {
    const liftFingers = await moveFingers(page, [
      { from: { x: 195, y: 330 }, to: { x: 195, y: 90 } },
      { from: { x: 195, y: 350 }, to: { x: 195, y: 590 } },
    ]);
    await liftFingers();
    await expect
      .poll(() => page.evaluate(() => JSON.parse(localStorage.settings ?? '{}').fovDeg))
      .toBe(20);
    await expect(page.getByRole('button', { name: /following the phone/ })).toBeVisible();
  });

  await test.step('the sky can be dragged where the collapsed bar was', async () => {
    await tapButton(page, 'Hide switches');
    await expect(page.getByRole('switch')).toHaveCount(0);
    await dragFinger(page, { x: 195, y: 690 }, { x: 195, y: 500 });
    await expect.poll(async () => (await readViewDirection(page)).altitudeDeg).toBeLessThan(-5);
  });
});

test('closes a sheet on a tap outside it, and selects nothing else', async ({ page }) => {
  await openApp(page, SIRIUS);
  await expectViewDirection(page, SIRIUS.altitudeDeg, SIRIUS.azimuthDeg);
  await page.touchscreen.tap(SCREEN_CENTER.x, SCREEN_CENTER.y);
  await page.getByRole('button', { name: 'Close' }).tap({ trial: true });

  await page.touchscreen.tap(270, 260);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Marked object' })).toContainText('Sirius');
});
