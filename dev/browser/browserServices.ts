import { Asset } from 'expo-asset';
import { LinearFilter, TextureLoader } from 'three';

import { DATA_MODULES, TEXTURE_MODULES } from '@/services/adapters/assetModules';

import type { HostServices } from '../createFakeServices';
import { BrowserGlView } from './BrowserGlView';

/** Replacements for the adapters that work only on a phone. */
export const browserServices: Omit<HostServices, 'storage'> = {
  assets: {
    readText: async (name) => (await fetch(Asset.fromModule(DATA_MODULES[name]).uri)).text(),
    loadTexture: async (name) => {
      const texture = await new TextureLoader().loadAsync(
        Asset.fromModule(TEXTURE_MODULES[name]).uri,
      );
      return Object.assign(texture, {
        flipY: false,
        generateMipmaps: false,
        minFilter: LinearFilter,
      });
    },
  },
  clock: {
    getPreferences: () => {
      const { locale, hour12 } = new Intl.DateTimeFormat(navigator.language, {
        hour: 'numeric',
      }).resolvedOptions();
      return { locale, uses24HourClock: !hour12 };
    },
  },
  GlView: BrowserGlView,
  screenReader: { moveFocus: (view) => view.focus() },
  // The preview lets the computer's display sleep.
  wakeLock: { acquireLock: () => () => undefined },
};
