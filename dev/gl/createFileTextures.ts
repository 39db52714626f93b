import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import type { Texture } from 'three';

import { type SkyTextures, TEXTURE_NAMES, type TextureName } from '@/rendering/types';
import { createFileTexture } from '@/services/adapters/createFileTexture';

import { ASSETS_DIRECTORY } from '../nodeAssets';

const TEXTURE_DIRECTORY = path.join(ASSETS_DIRECTORY, 'textures');

/** `AssetSource.loadTexture` for Node. As on a phone, the texture holds a file URI and no pixels. */
const loadFileTexture = async (name: TextureName): Promise<Texture> => {
  const fileName = readdirSync(TEXTURE_DIRECTORY).find((entry) => path.parse(entry).name === name);
  const filePath = path.join(TEXTURE_DIRECTORY, fileName ?? name);
  const { width, height } = await sharp(filePath).metadata();
  return createFileTexture(`file://${filePath}`, width, height);
};

export const createFileTextures = async (): Promise<SkyTextures> =>
  Object.fromEntries(
    await Promise.all(TEXTURE_NAMES.map(async (name) => [name, await loadFileTexture(name)])),
  );
