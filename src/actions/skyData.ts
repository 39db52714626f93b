import { loadCatalog } from '@/catalog/loadCatalog';
import { type SkyTextures, TEXTURE_NAMES } from '@/rendering/types';
import type { AssetSource } from '@/services/assetSource';
import { useSkyDataStore } from '@/stores/skyData.store';

/** The catalog, each texture, and the first frame. */
const STEP_COUNT = TEXTURE_NAMES.length + 2;

const completeStep = (): void =>
  useSkyDataStore.setState(({ progress }) => ({ progress: progress + 1 / STEP_COUNT }));

const loadTextures = async (assets: AssetSource): Promise<SkyTextures> => {
  const entries = TEXTURE_NAMES.map(async (name) => {
    const texture = await assets.loadTexture(name);
    completeStep();
    return [name, texture];
  });
  return Object.fromEntries(await Promise.all(entries)) as SkyTextures;
};

export const loadSkyData = async (assets: AssetSource): Promise<void> => {
  useSkyDataStore.setState({ stage: 'catalog', progress: 0 });
  try {
    const catalog = await loadCatalog(assets.readText);
    completeStep();
    useSkyDataStore.setState({ stage: 'textures' });
    const textures = await loadTextures(assets);
    useSkyDataStore.setState({ stage: 'preparing', catalog, textures });
  } catch {
    useSkyDataStore.setState({ stage: 'failed' });
  }
};

/** Ends loading. Phones decode textures and compile shaders during the first frame. */
export const reportFirstFrame = (): void =>
  useSkyDataStore.setState({ stage: 'ready', progress: 1 });
