import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import type { SkyState } from '@/rendering/types';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { useObserver } from './useObserver';

/** Collects from the stores the plain state that the renderer draws. */
export const useSkyState = (): SkyState => {
  const pictureSettings = useSettingsStore(
    useShallow(({ layers, extraLayers, nightMode, nightStrength, labelDensity, magLimit }) => ({
      layers,
      extraLayers,
      nightMode,
      nightStrength,
      labelDensity,
      magLimit,
    })),
  );
  const observer = useObserver();
  const selectedObject = useViewStore((view) => view.selectedObject);
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  return useMemo(
    () => ({ ...pictureSettings, observer, selectedObject, fontScale, isMotionReduced }),
    [pictureSettings, observer, selectedObject, fontScale, isMotionReduced],
  );
};
