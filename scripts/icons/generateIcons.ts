/** Draws the app icons from the logo, and the plain black splash image. */
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { LOGO_SVG } from '@/theme/logoSvg';
import { createPalette } from '@/theme/palette';

import { ASSETS_DIRECTORY } from '../../dev/nodeAssets';

const OUTPUT_DIRECTORY = path.join(ASSETS_DIRECTORY, 'icons');
const ICON_SIZE_PX = 1024;

const palette = createPalette(null);
const coloredLogo = LOGO_SVG.replace('currentColor', palette.foreground).replace(
  'id="vane"',
  `id="vane" fill="${palette.accent}"`,
);

const createCanvas = (background: string): Sharp =>
  sharp({ create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 4, background } });

const drawLogo = async (logoFraction: number): Promise<Sharp> => {
  const logo = await sharp(Buffer.from(coloredLogo))
    .resize(Math.round(ICON_SIZE_PX * logoFraction))
    .toBuffer();
  return sharp(
    await createCanvas('transparent')
      .composite([{ input: logo }])
      .png()
      .toBuffer(),
  );
};

const generateIcons = async (): Promise<void> => {
  const images = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': (await drawLogo(0.72)).flatten({ background: palette.background }),
    // Android may mask all but the central 61%.
    'adaptive-icon.png': await drawLogo(0.52),
    'splash.png': createCanvas('black'),
  };
  await Promise.all(
    Object.entries(images).map(([name, image]) => image.toFile(path.join(OUTPUT_DIRECTORY, name))),
  );
};

void generateIcons();
