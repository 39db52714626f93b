import { useMemo } from 'react';

import { normalizeSearchText } from '@/helpers/textNormalization';
import { usePlacesStore } from '@/stores/places.store';
import type { Place } from '@/types/place';

/** Pads numbers, so that "Site 2" precedes "Site 10". */
const createSortKey = (foldedName: string): string =>
  foldedName.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** The saved places whose name contains `query`, ignoring case and accents, sorted by name. */
export const useSortedPlaces = (query = ''): Place[] => {
  const places = usePlacesStore((state) => state.places);

  // On Hermes, `localeCompare` calls into the platform for each comparison.
  const entries = useMemo(
    () =>
      places
        .map((place) => {
          const foldedName = normalizeSearchText(place.name);
          return { place, foldedName, sortKey: createSortKey(foldedName) };
        })
        .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1)),
    [places],
  );

  return useMemo(() => {
    const foldedQuery = normalizeSearchText(query);
    return entries
      .filter(({ foldedName }) => foldedName.includes(foldedQuery))
      .map(({ place }) => place);
  }, [entries, query]);
};
