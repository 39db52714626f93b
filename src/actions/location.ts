import * as v from 'valibot';

import { ElevationSchema, LatitudeSchema, LongitudeSchema } from '@/helpers/placeRules';
import { MINUTE_MS, SECOND_MS } from '@/helpers/timeUnits';
import { i18n } from '@/locales/i18n';
import type { LocationAccess, LocationAccuracy, LocationSource } from '@/services/locationSource';
import { useLocationStore } from '@/stores/location.store';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';
import type { GeoPosition } from '@/types/place';

import { closeSheet, openSheet } from './sheets';
import { showToast } from './toast';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

const FixSchema = v.object({
  latitudeDeg: LatitudeSchema,
  longitudeDeg: LongitudeSchema,
  elevationM: v.fallback(ElevationSchema, 0),
});

/** Throws if the coordinates of `position` are out of range. */
const acceptFix = (position: GeoPosition): GeoPosition => {
  const { fix: previousFix } = useLocationStore.getState();
  const isUnchanged =
    previousFix?.latitudeDeg === position.latitudeDeg &&
    previousFix.longitudeDeg === position.longitudeDeg &&
    previousFix.elevationM === position.elevationM;
  // A new object would make every user of the observer compute its results again.
  const fix = isUnchanged ? previousFix : v.parse(FixSchema, position);
  useLocationStore.setState({ fix, hasFixFailed: false });
  return fix;
};

/** Resolves null on a failure or a timeout. A fix that arrives after the timeout is still used. */
const requestFixWithAccuracy = async (
  location: LocationSource,
  accuracy: LocationAccuracy,
): Promise<GeoPosition | null> => {
  const fix = await new Promise<GeoPosition | null>((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void location
      .getCurrentPosition(accuracy)
      .then(acceptFix)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
  if (!fix) useLocationStore.setState({ hasFixFailed: true });
  return fix;
};

/** Resolves null if neither the network nor the satellites give a fix in time. */
export const requestFix = async (location: LocationSource): Promise<GeoPosition | null> => {
  const fix = await requestFixWithAccuracy(location, 'balanced');
  if (fix || !useLocationStore.getState().isUpdating) return fix;
  return requestFixWithAccuracy(location, 'high');
};

const loadLastKnownFix = async (location: LocationSource): Promise<void> => {
  const position = await location.getLastKnownPosition();
  if (position && !useLocationStore.getState().fix) acceptFix(position);
};

/** A rejected `accessRequest` counts as a refusal, which leaves the user a way to try again. */
const updateAccess = async (accessRequest: Promise<LocationAccess>): Promise<boolean> => {
  const access = await accessRequest.catch(() => 'denied' as const);
  // Turning the services off, as campers do to save power, does not withdraw the permission.
  const keepsFix = access === 'granted' || access === 'servicesOff';
  useLocationStore.setState(keepsFix ? { access } : { access, fix: null });
  return access === 'granted';
};

const locateDevice = async (location: LocationSource): Promise<void> => {
  if (!useLocationStore.getState().isUpdating) return;
  loadLastKnownFix(location).catch(() => undefined);
  await requestFix(location);
};

/** Opens the explanation or the picker, unless the sky already has a place. */
const promptForLocation = (): void => {
  if (selectActivePlace(usePlacesStore.getState())) return;
  const { access } = useLocationStore.getState();
  openSheet(access === 'undetermined' ? 'locationPermission' : 'placePicker');
};

const refreshLocation = async (location: LocationSource): Promise<void> => {
  const isFirstCheck = useLocationStore.getState().access === null;
  if (await updateAccess(location.getAccess())) await locateDevice(location);
  else if (isFirstCheck) promptForLocation();
};

/** Locates the device now and at every refresh interval, until the returned function is called. */
export const startLocationUpdates = (location: LocationSource): (() => void) => {
  useLocationStore.setState({ isUpdating: true });
  void refreshLocation(location);
  const intervalId = setInterval(() => void refreshLocation(location), REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    useLocationStore.setState({ isUpdating: false });
  };
};

/** Shows the system prompt, and resolves true if it is granted. The caller explains why first. */
export const requestLocationAccess = async (location: LocationSource): Promise<boolean> => {
  const isGranted = await updateAccess(location.requestAccess());
  if (isGranted) void locateDevice(location);
  return isGranted;
};

/** Continues from the explanation sheet to the system prompt, and after a refusal to the picker. */
export const acceptLocationExplanation = async (location: LocationSource): Promise<void> => {
  closeSheet('locationPermission');
  if (!(await requestLocationAccess(location))) openSheet('placePicker');
};

export const openLocationSettings = (
  location: LocationSource,
  access: LocationAccess,
): Promise<void> =>
  location
    .openSystemSettings(access)
    .catch(() => showToast({ message: i18n.t('location:access.openFailed') }));
