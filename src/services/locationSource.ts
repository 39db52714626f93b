import type { GeoPosition } from '@/types/place';

/**
 * After `denied` the system can ask again. After `blocked` (a permanent refusal) and `servicesOff`
 * (location is off for the whole device), only the system settings can grant access.
 */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff';

/** `balanced` may rely on the network alone; `high` also uses satellites. */
export type LocationAccuracy = 'balanced' | 'high';

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  getLastKnownPosition(): Promise<GeoPosition | null>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition(accuracy: LocationAccuracy): Promise<GeoPosition>;
  /** Opens the page of the system settings on which the user can change `access`. */
  openSystemSettings(access: LocationAccess): Promise<void>;
}
