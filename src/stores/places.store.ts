import { create } from 'zustand';

import type { Place } from '@/types/place';

interface PlacesStore {
  places: Place[];
  /** False until the stored places have been read. Until then, nothing may overwrite them. */
  isLoaded: boolean;
}

export const usePlacesStore = create<PlacesStore>(() => ({ places: [], isLoaded: false }));

export const selectActivePlace = ({ places }: PlacesStore): Place | null =>
  places.find((place) => place.isActive) ?? null;
