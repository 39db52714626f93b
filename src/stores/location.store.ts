import { create } from 'zustand';

import type { LocationAccess } from '@/services/locationSource';
import type { GeoPosition } from '@/types/place';

interface LocationStore {
  /** Null until the first check. */
  access: LocationAccess | null;
  /** The latest position of the device. It is never stored. */
  fix: GeoPosition | null;
  /** The latest position request was rejected or timed out. */
  hasFixFailed: boolean;
  /** False before the first frame and in the background, where no request may start. */
  isUpdating: boolean;
}

export const useLocationStore = create<LocationStore>(() => ({
  access: null,
  fix: null,
  hasFixFailed: false,
  isUpdating: false,
}));

/** True if "Current location" can be chosen: there is a fix, or the permission to get one. */
export const selectHasCurrentLocation = ({ access, fix }: LocationStore): boolean =>
  access === 'granted' || fix !== null;
