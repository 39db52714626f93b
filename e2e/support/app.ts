import { expect, type Page } from '@playwright/test';

import type { ScenarioQuery } from '../../dev/scenario';
import { DEFAULT_SCENE } from '../../dev/testing/defaultScene';

export interface AppOptions extends ScenarioQuery {
  /** Stored before the first launch only, so a reload sees what the app wrote. */
  settings?: object | string;
  places?: object | string;
}

export const startApp = async (page: Page, { settings, places, ...query }: AppOptions = {}) => {
  await page.addInitScript(
    (documents) => {
      for (const [key, value] of Object.entries(documents)) {
        if (value === undefined || localStorage.getItem(key) !== null) continue;
        localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    },
    { settings, places },
  );
  await page.goto(`/?${new URLSearchParams({ ...DEFAULT_SCENE, ...query })}`);
};

export const getReadout = (page: Page) => page.getByRole('group', { name: 'View direction' });

export const waitForSky = (page: Page) => expect(getReadout(page)).toBeVisible({ timeout: 90_000 });

/** Launches the app, by default in Madrid at 2027-01-15T22:00Z, and waits for the first frame. */
export const openApp = async (page: Page, options?: AppOptions) => {
  await startApp(page, options);
  await waitForSky(page);
};

export const restartApp = async (page: Page) => {
  await page.reload();
  await waitForSky(page);
};

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

export const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).tap();

export const closeSheet = async (page: Page) => {
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const readViewDirection = async (page: Page) => {
  const text = await getReadout(page).innerText();
  const [altitudeDeg, azimuthDeg] = text
    .replace('−', '-')
    .match(/-?\d+\.\d/g)
    .map(Number);
  return { altitudeDeg, azimuthDeg };
};

export const expectViewDirection = (
  page: Page,
  altitudeDeg: number,
  azimuthDeg: number,
  toleranceDeg = 0.2,
) =>
  expect
    .poll(async () => {
      const actual = await readViewDirection(page);
      const azimuthErrorDeg = ((actual.azimuthDeg - azimuthDeg + 540) % 360) - 180;
      return Math.max(Math.abs(actual.altitudeDeg - altitudeDeg), Math.abs(azimuthErrorDeg));
    })
    .toBeLessThanOrEqual(toleranceDeg);

export const tapSwitch = (page: Page, name: string) =>
  page.getByRole('switch', { name, exact: true }).tap();

/** Searches for `query`, and picks the result whose name starts with `resultName`. */
export const pickSearchResult = async (page: Page, query: string, resultName = query) => {
  await tapButton(page, 'Search');
  await page.getByRole('textbox').fill(query);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${resultName}`) })
    .first()
    .tap();
};
