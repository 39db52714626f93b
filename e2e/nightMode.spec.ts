import { closeSheet, openApp, openTab, tapButton, tapSwitch } from './support/app';
import { expectOnlyRed } from './support/pixels';
import { expect, test } from './support/test';
import { moveFingers } from './support/touch';

for (const nightStrength of [1, 0.5]) {
  test(`shows only red on the Sky tab, its sheets and Settings at strength ${nightStrength}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme: 'light' });
    await openApp(page, {
      startUtc: '2027-01-15T12:24:00Z',
      settings: { nightStrength, layers: { art: true, grid: true } },
    });
    await tapSwitch(page, 'Night mode');
    await expect(() => expectOnlyRed(page, 'noon sky')).toPass();
    await tapSwitch(page, 'Atmosphere');
    await expectOnlyRed(page, 'figures');

    await tapButton(page, 'Search');
    await expectOnlyRed(page, 'opening search');
    for (const key of 'moon') await tapButton(page, key);
    await expectOnlyRed(page, 'search results and key grid');
    await tapButton(page, /^Moon Moon/);
    await expectOnlyRed(page, 'slew to the Moon');
    await tapButton(page, /^Moon/);
    await expectOnlyRed(page, 'object sheet');
    await closeSheet(page);

    const { x, y } = await page.getByRole('button', { name: /^Compass mode/ }).boundingBox();
    const buttonCenter = { x: x + 24, y: y + 24 };
    const liftFinger = await moveFingers(page, [{ from: buttonCenter, to: buttonCenter }]);
    await expectOnlyRed(page, 'pressed compass button');
    await liftFinger();
    await expectOnlyRed(page, 'released compass button');

    await openTab(page, 'Settings');
    await expectOnlyRed(page, 'Settings');
  });
}

test('shows only red on the sensor notices and the error screen', async ({ page }) => {
  await openApp(page, { availableSensors: 'no-magnetometer', settings: { nightMode: true } });
  await expect(page.getByText(/has no compass/)).toBeVisible();
  await expectOnlyRed(page, 'sensor notices');

  await page.evaluate(() => {
    WebGL2RenderingContext.prototype.clear = () => {
      throw new Error('Injected GL failure');
    };
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectOnlyRed(page, 'error screen');
});
