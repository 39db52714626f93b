import path from 'node:path';

import sharp from 'sharp';
import { MathUtils } from 'three';

import { getStellariumPath } from './sourcePaths';

const OUTPUT_WIDTHS_PX = { milkyWay: 2048, milkyWayLow: 1024 };
/** The panorama is far bluer and greener than the real band. */
const SATURATION = 0.45;
/** Removes the grain that the subtracted stars left. */
const BLUR_SIGMA_PX = 0.6;
/** Below 1, so that the faint outer arms show beside the bright core. */
const TONE_EXPONENT = 0.85;
const BLACK_LEVEL = 3;
/** The map fades to black here, where its texels converge on a celestial pole. */
const POLAR_FADE_DEG = { start: 76, end: 86 };

export const writeMilkyWay = async (
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> => {
  const { data, info } = await sharp(getStellariumPath(sourceDirectory, 'milkyway.png'))
    .removeAlpha()
    .blur(BLUR_SIGMA_PX)
    .modulate({ saturation: SATURATION })
    .raw()
    .toBuffer({ resolveWithObject: true });

  for (let offset = 0; offset < data.length; offset += info.channels) {
    const rowIndex = Math.floor(offset / info.channels / info.width);
    const decDeg = 90 - (180 * (rowIndex + 0.5)) / info.height;
    const gain =
      1 - MathUtils.smoothstep(Math.abs(decDeg), POLAR_FADE_DEG.start, POLAR_FADE_DEG.end);
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3);
    // Starlight is never green: the green channel is capped near the mean of the other two.
    const color = [red, Math.min(green, 0.52 * (red + blue)), blue];
    data.set(
      color.map((value) =>
        Math.round(255 * gain * (Math.max(value - BLACK_LEVEL, 0) / 255) ** TONE_EXPONENT),
      ),
      offset,
    );
  }

  for (const [name, widthPx] of Object.entries(OUTPUT_WIDTHS_PX)) {
    await sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
      .resize(widthPx)
      .jpeg({ quality: 96, chromaSubsampling: '4:4:4' })
      .toFile(path.join(outputDirectory, `${name}.jpg`));
  }
};
