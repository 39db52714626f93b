import type { Page } from '@playwright/test';

import { version } from '../package.json';
import { type AppOptions, openApp, openTab, tapButton } from './support/app';
import { expectOnlyRed, readPixelsAround } from './support/pixels';
import { expect, test } from './support/test';
import { moveFingers } from './support/touch';

const openSettings = async (page: Page, options?: AppOptions) => {
  await openApp(page, options);
  await openTab(page, 'Settings');
};

const readStoredSettings = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('settings')));

test('follows the finger on a slider, and stores its value on release', async ({ page }) => {
  await openSettings(page, { settings: { magLimit: 6 } });
  const slider = page.getByRole('slider', { name: 'Magnitude limit' });
  const box = await slider.boundingBox();
  const y = box.y + box.height - 22;

  const liftFinger = await moveFingers(page, [
    { from: { x: box.x + box.width / 2, y }, to: { x: box.x, y } },
  ]);
  await expect(slider).toHaveAttribute('aria-valuetext', '3.0');
  expect(await readStoredSettings(page)).toMatchObject({ magLimit: 6 });

  await liftFinger();
  await expect.poll(() => readStoredSettings(page)).toMatchObject({ magLimit: 3 });
});

test('draws fewer stars on the return from lowering the magnitude limit', async ({ page }) => {
  const countStarPixels = async () =>
    (await readPixelsAround(page, { x: 195, y: 240 }, 130)).filter(({ red }) => red > 50).length;
  const layers = { lines: false, labels: false, planets: false, milkyWay: false };
  await openApp(page, { settings: { layers } });
  const initialPixelCount = await countStarPixels();

  await openTab(page, 'Settings');
  await page.getByRole('slider', { name: 'Magnitude limit' }).tap({ position: { x: 2, y: 46 } });
  await openTab(page, 'Sky');

  await expect.poll(countStarPixels).toBeLessThan(0.7 * initialPixelCount);
  expect(await countStarPixels()).toBeGreaterThan(0);
});

test('shows only red on Settings, its dialog and About in night mode', async ({ page }) => {
  await openSettings(page, { settings: { nightMode: true } });
  // Tall enough to show each screen whole.
  await page.setViewportSize({ width: 390, height: 2200 });
  await expectOnlyRed(page, 'Settings at full strength');

  const slider = page.getByRole('slider', { name: 'Night mode strength' });
  await slider.tap({ position: { x: 2, y: 46 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '50%');
  await tapButton(page, 'Reset settings');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expectOnlyRed(page, 'reset dialog at half strength');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'About data sources');
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await tapButton(page, /^BSD 3-Clause License/);
  await expectOnlyRed(page, 'About');
});
