import { create } from 'zustand';

import type { SkyTextures } from '@/rendering/types';
import type { Catalog } from '@/types/catalog';

/** `preparing` lasts from the last texture until the first complete frame. */
export type LoadingStage = 'catalog' | 'textures' | 'preparing' | 'ready' | 'failed';

interface SkyDataStore {
  stage: LoadingStage;
  /** Completed fraction of the loading work, from 0 to 1. */
  progress: number;
  catalog: Catalog | null;
  textures: SkyTextures | null;
}

export const useSkyDataStore = create<SkyDataStore>(() => ({
  stage: 'catalog',
  progress: 0,
  catalog: null,
  textures: null,
}));
