import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

/** Takes a screenshot with one pixel per point. */
export const captureScreen = async (page: Page) => {
  const png = await page.screenshot({ scale: 'css', caret: 'initial' });
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x: number, y: number) => {
    const offset = 3 * (Math.floor(y) * info.width + Math.floor(x));
    return { red: data[offset], green: data[offset + 1], blue: data[offset + 2] };
  };
  return { data, width: info.width, height: info.height, getPixel };
};

/** Expects green = blue = 0 in every pixel, and some red, so that a blank screen fails too. */
export const expectOnlyRed = async (page: Page, screenName: string) => {
  const { data } = await captureScreen(page);
  const maxima = [0, 0, 0];
  data.forEach((value, index) => {
    maxima[index % 3] = Math.max(maxima[index % 3], value);
  });
  const [red, green, blue] = maxima;
  expect({ green, blue }, screenName).toEqual({ green: 0, blue: 0 });
  expect(red, screenName).toBeGreaterThan(40);
};
