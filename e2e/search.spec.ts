import {
  expectViewDirection,
  openApp,
  pickSearchResult,
  tapButton,
  tapSwitch,
} from './support/app';
import { readPixelsAround } from './support/pixels';
import { expect, test } from './support/test';

test('lists exactly 88 constellations, and slews to the figure of the one picked', async ({
  page,
}) => {
  const countLitPixels = async () =>
    (await readPixelsAround(page, { x: 195, y: 422 }, 110)).filter(({ blue }) => blue > 35).length;
  await openApp(page, {
    startUtc: '2027-08-01T23:00:00Z',
    settings: { layers: { milkyWay: false, atmosphere: false } },
  });
  await tapSwitch(page, 'Illustrations');
  await tapButton(page, 'Search');
  await tapButton(page, 'Constellations 88');

  const rows = page.getByRole('dialog').getByRole('button', { name: /Constellation ·/ });
  const listedNames = new Set();
  await expect
    .poll(
      async () => {
        // Not innerText: it loses its line breaks in a row that the list has just unmounted.
        for (const text of await rows.allTextContents()) {
          listedNames.add(/[A-Z].*(?=Constellation ·)/.exec(text)[0]);
        }
        await rows.last().scrollIntoViewIfNeeded();
        return listedNames.has('Vulpecula');
      },
      { intervals: [50] },
    )
    .toBe(true);
  expect(listedNames.size).toBe(88);

  await tapButton(page, /^Vulpecula/);
  await expectViewDirection(page, 74, 170, 12);
  await expect.poll(countLitPixels).toBeGreaterThan(6000);
  await tapSwitch(page, 'Illustrations');
  await expect.poll(countLitPixels).toBeLessThan(4000);
});

test('guides to an object behind the user with an arrow that goes once it is in view', async ({
  page,
}) => {
  await openApp(page, { altitudeDeg: 0, azimuthDeg: 250 });
  await pickSearchResult(page, 'Jupiter');
  await expectViewDirection(page, 27, 94.3, 0.4);

  await tapButton(page, 'Guide me');
  await expect(page.getByRole('img', { name: 'Jupiter is 144° away' })).toBeVisible();
  const arrow = page.getByRole('img', { name: /away$/ });
  await expect.poll(async () => (await arrow.boundingBox()).x).toBeLessThan(30);
  await expect.poll(async () => (await arrow.boundingBox()).y).toBeLessThan(200);

  await page.evaluate(() =>
    window.fakeServices.phone.turnBy({ altitudeDeg: 20, azimuthDeg: -150 }),
  );
  await expect(arrow).toHaveCount(0);
});

test('notes that a picked object is below the horizon', async ({ page }) => {
  await openApp(page);
  await pickSearchResult(page, 'Vega');
  await expect(page.getByRole('group', { name: 'Marked object' })).toContainText('Below horizon');
  await expectViewDirection(page, -9.1, 345.9, 0.4);
});

test('finds deep-sky objects, outer planets, asterisms and misspelled stars', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  for (const [query, name] of [
    ['m 31', 'Andromeda Galaxy'],
    ['Seven Sisters', 'Pleiades'],
    ['neptune', 'Neptune'],
    ['summer triangle', 'Summer Triangle'],
    ['betelguese', 'Betelgeuse'],
  ]) {
    await pickSearchResult(page, query, name);
    await expect(page.getByRole('group', { name: 'Marked object' })).toContainText(name);
  }
});

test('keeps the query and the close button on the screen after a rotation', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Search');
  await page.getByRole('textbox').fill('ursa');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('button', { name: /^Ursa Major/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});
