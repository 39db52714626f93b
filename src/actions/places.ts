import { formatPlaceName } from '@/helpers/placeName';
import {
  createUniqueName,
  getNameKey,
  MAX_PLACE_COUNT,
  type PlaceInput,
} from '@/helpers/placeRules';
import { i18n } from '@/locales/i18n';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { PLACES_DOCUMENT } from '@/storage/placesDocument';
import { loadDocument, writeDocument } from '@/storage/storedDocument';
import { enqueueTask } from '@/storage/taskQueue';
import { usePlacesStore } from '@/stores/places.store';
import { useSettingsStore } from '@/stores/settings.store';
import { type Toast, useToastStore } from '@/stores/toast.store';
import type { Place } from '@/types/place';

import { showToast } from './toast';

/** Why a change was not stored. Each value is a key of `places:errors`. */
export type SaveFailure = 'duplicateName' | 'limitReached' | 'storageFailed';

type PlacesChange = (places: Place[]) => Place[] | SaveFailure;
type PlaceDraft = PlaceInput & Pick<Place, 'id'>;

const readPlaces = async (storage: KeyValueStorage): Promise<void> => {
  usePlacesStore.setState({ isLoaded: false });
  await loadDocument(storage, PLACES_DOCUMENT, (places) => usePlacesStore.setState({ places }));
  usePlacesStore.setState({ isLoaded: true });
};

/** Stores the list that `change` returns, and only then shows it. Resolves null on success. */
const commitChange = (
  storage: KeyValueStorage,
  change: PlacesChange,
): Promise<SaveFailure | null> =>
  enqueueTask(storage, async () => {
    if (!usePlacesStore.getState().isLoaded) await readPlaces(storage);
    const result = change(usePlacesStore.getState().places);
    if (typeof result === 'string') return result;
    await writeDocument(storage, PLACES_DOCUMENT, result);
    usePlacesStore.setState({ places: result });
    return null;
  }).catch(() => 'storageFailed');

/** Shows a failure as a toast. Resolves true on success. */
const commitOrReport = async (storage: KeyValueStorage, change: PlacesChange): Promise<boolean> => {
  const failure = await commitChange(storage, change);
  if (failure) showToast({ message: i18n.t(`places:errors.${failure}`) });
  return failure === null;
};

const createPlace = (draft: PlaceDraft, nowMs: number): Place => {
  const timestamp = new Date(nowMs).toISOString();
  return { ...draft, isActive: false, createdAt: timestamp, updatedAt: timestamp };
};

const markActive = (places: Place[], activeId: string | null): Place[] =>
  places.map((place) => {
    const isActive = place.id === activeId;
    return place.isActive === isActive ? place : { ...place, isActive };
  });

/** Numbers the name of `place` if it is taken. */
const appendPlace = (places: Place[], place: Place): Place[] | SaveFailure => {
  if (places.length >= MAX_PLACE_COUNT) return 'limitReached';
  const takenKeys = new Set(places.map(({ name }) => getNameKey(name)));
  const otherPlaces = place.isActive ? markActive(places, null) : places;
  return [...otherPlaces, { ...place, name: createUniqueName(place.name, takenKeys) }];
};

/** Never rejects: after a failed read the list is empty, and the next change reads again. */
export const loadPlaces = (storage: KeyValueStorage): Promise<void> =>
  enqueueTask(storage, () => readPlaces(storage)).catch(() => undefined);

/** Updates the place that has `draft.id`, or adds one. Resolves null on success. */
export const savePlace = (
  storage: KeyValueStorage,
  draft: PlaceDraft,
  nowMs: number,
): Promise<SaveFailure | null> =>
  commitChange(storage, (places) => {
    const nameKey = getNameKey(draft.name);
    if (places.some(({ id, name }) => id !== draft.id && getNameKey(name) === nameKey)) {
      return 'duplicateName';
    }
    if (!places.some(({ id }) => id === draft.id)) {
      return appendPlace(places, createPlace(draft, nowMs));
    }
    const changes = { ...draft, updatedAt: new Date(nowMs).toISOString() };
    return places.map((place) => (place.id === draft.id ? { ...place, ...changes } : place));
  });

/**
 * Shows the sky of the place with `id`, or of the current location if `id` is null. The choice
 * applies at once, and holds for this launch even if it cannot be stored.
 */
export const activatePlace = async (storage: KeyValueStorage, id: string | null): Promise<void> => {
  usePlacesStore.setState(({ places }) => ({ places: markActive(places, id) }));
  await commitOrReport(storage, (places) => markActive(places, id));
};

/**
 * Activates the saved place at the coordinates of `town`, or saves `town` as the active place.
 * Resolves true on success.
 */
export const activateTown = (
  storage: KeyValueStorage,
  town: PlaceDraft,
  nowMs: number,
): Promise<boolean> =>
  commitOrReport(storage, (places) => {
    const savedTown = places.find(
      ({ latitudeDeg, longitudeDeg }) =>
        latitudeDeg === town.latitudeDeg && longitudeDeg === town.longitudeDeg,
    );
    if (savedTown) return markActive(places, savedTown.id);
    return appendPlace(places, { ...createPlace(town, nowMs), isActive: true });
  });

const restorePlaces = async (storage: KeyValueStorage, deletedPlaces: Place[]): Promise<void> => {
  for (const place of deletedPlaces) {
    await commitOrReport(storage, (places) =>
      places.some(({ id }) => id === place.id) ? places : appendPlace(places, place),
    );
  }
};

/** The places that the Undo of each toast restores. */
const deletedPlacesByToast = new WeakMap<Toast, Place[]>();

/** Deletes `place`. Its Undo also restores the places of the toast that it replaces. */
export const deletePlace = async (storage: KeyValueStorage, place: Place): Promise<void> => {
  const isDeleted = await commitOrReport(storage, (places) =>
    places.filter(({ id }) => id !== place.id),
  );
  if (!isDeleted) return;

  const { toast: visibleToast } = useToastStore.getState();
  const earlierPlaces = (visibleToast && deletedPlacesByToast.get(visibleToast)) ?? [];
  const deletedPlaces = [...new Set([...earlierPlaces, place])];
  const name = formatPlaceName(place.name, useSettingsStore.getState().nightMode);
  const toast = {
    message: i18n.t('places:deleted', { name, count: deletedPlaces.length }),
    action: { label: i18n.t('places:undo'), onPress: () => restorePlaces(storage, deletedPlaces) },
  };
  deletedPlacesByToast.set(toast, deletedPlaces);
  showToast(toast);
};
