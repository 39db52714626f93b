import { useMemo } from 'react';

import { formatPlaceName } from '@/helpers/placeName';
import { resolveTimeZone } from '@/helpers/placeTimeZone';
import { useLocationStore } from '@/stores/location.store';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { GeoPosition, Observer } from '@/types/place';

import { useServices } from './useServices';

const FALLBACK_POSITION: GeoPosition = { latitudeDeg: 0, longitudeDeg: 0, elevationM: 0 };

/** The active place, else the fix, else latitude 0 and longitude 0. */
export const useObserver = (): Observer => {
  const { clock } = useServices();
  const place = usePlacesStore(selectActivePlace);
  const fix = useLocationStore((state) => state.fix);
  const isNightMode = useSettingsStore((settings) => settings.nightMode);

  const { latitudeDeg, longitudeDeg, elevationM } = place ?? fix ?? FALLBACK_POSITION;
  const timeZone = place?.timeZone ?? clock.getTimeZone();
  const placeName = place && formatPlaceName(place.name, isNightMode);
  const deviceSource = fix ? 'fix' : 'fallback';
  const source = place ? 'place' : deviceSource;

  return useMemo(() => {
    const position = { latitudeDeg, longitudeDeg, elevationM };
    return { ...position, timeZone: resolveTimeZone(timeZone, position), source, placeName };
  }, [latitudeDeg, longitudeDeg, elevationM, timeZone, source, placeName]);
};

/** Where the device itself is: the fix, else the active place. */
export const usePhysicalPosition = (): GeoPosition | null => {
  const place = usePlacesStore(selectActivePlace);
  return useLocationStore((state) => state.fix) ?? place;
};
