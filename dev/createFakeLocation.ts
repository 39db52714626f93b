import type { LocationAccess, LocationSource } from '@/services/locationSource';
import type { GeoPosition } from '@/types/place';

export const LOCATION_STATUSES = [
  'granted',
  'undetermined',
  'refusing',
  'denied',
  'blocked',
  'servicesOff',
  'pending',
  'failing',
] as const;

export type LocationStatus = (typeof LOCATION_STATUSES)[number];

const ACCESS_BY_STATUS: Record<LocationStatus, LocationAccess> = {
  granted: 'granted',
  // The user has yet to be asked, and will allow access or, if `refusing`, deny it.
  undetermined: 'undetermined',
  refusing: 'undetermined',
  denied: 'denied',
  blocked: 'blocked',
  servicesOff: 'servicesOff',
  // Position requests stay pending until `deliverFix`, or are rejected.
  pending: 'granted',
  failing: 'granted',
};

interface FakeLocationOptions {
  position: GeoPosition;
  locationStatus: LocationStatus;
}

export interface FakeLocation extends LocationSource {
  /** System prompts, current position requests and openings of the system settings so far. */
  requestCounts: { access: number; position: number; systemSettings: number };
  setStatus(locationStatus: LocationStatus): void;
  /** Moves the device to `position`, grants access and resolves the pending requests. */
  deliverFix(position: GeoPosition): void;
}

export const createFakeLocation = (options: FakeLocationOptions): FakeLocation => {
  let { position, locationStatus } = options;
  const requestCounts = { access: 0, position: 0, systemSettings: 0 };
  const pendingResolvers: ((fix: GeoPosition) => void)[] = [];

  return {
    requestCounts,
    setStatus: (nextStatus) => {
      locationStatus = nextStatus;
    },
    deliverFix: (fix) => {
      position = fix;
      locationStatus = 'granted';
      pendingResolvers.splice(0).forEach((resolve) => resolve(fix));
    },
    getAccess: async () => ACCESS_BY_STATUS[locationStatus],
    requestAccess: async () => {
      requestCounts.access += 1;
      if (locationStatus === 'undetermined') locationStatus = 'granted';
      if (locationStatus === 'refusing') locationStatus = 'denied';
      return ACCESS_BY_STATUS[locationStatus];
    },
    getLastKnownPosition: async () => (locationStatus === 'granted' ? position : null),
    getCurrentPosition: async () => {
      requestCounts.position += 1;
      if (locationStatus === 'granted') return position;
      if (locationStatus !== 'pending') throw new Error(`locationStatus is ${locationStatus}`);
      return new Promise((resolve) => pendingResolvers.push(resolve));
    },
    openSystemSettings: async () => {
      requestCounts.systemSettings += 1;
    },
  };
};
