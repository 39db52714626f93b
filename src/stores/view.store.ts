import { create } from 'zustand';

import type { SkyObject } from '@/types/catalog';

interface ViewStore {
  /** The marked object. The object sheet describes it, and the edge arrow points to it. */
  selectedObject: SkyObject | null;
  /** The object that the camera has yet to slew to. `useCamera` clears it. */
  slewTarget: SkyObject | null;
  /** Sensor mode is stored, but a drag or a slew holds the view. */
  isTrackingPaused: boolean;
}

export const useViewStore = create<ViewStore>(() => ({
  selectedObject: null,
  slewTarget: null,
  isTrackingPaused: false,
}));
