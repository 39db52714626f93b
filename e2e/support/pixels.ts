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

/** Returns the pixels of a square around `center`, with their positions. */
export const readPixelsAround = async (
  page: Page,
  center: { x: number; y: number },
  radiusPt: number,
) => {
  const { getPixel } = await captureScreen(page);
  const offsets = Array.from({ length: 2 * radiusPt + 1 }, (_, index) => index - radiusPt);
  return offsets.flatMap((offsetY) =>
    offsets.map((offsetX) => {
      const [x, y] = [Math.floor(center.x) + offsetX + 0.5, Math.floor(center.y) + offsetY + 0.5];
      return { x, y, ...getPixel(x, y) };
    }),
  );
};
