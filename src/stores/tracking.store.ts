import { create } from 'zustand';

import type { SensorAvailability } from '@/orientation/sensorSample';
import type { SkyObject } from '@/types/catalog';

export interface TrackingStore {
  /** Null until the device has answered. */
  availability: SensorAvailability | null;
  /** A required sensor is available but delivers no samples. */
  isSilent: boolean;
  isNoticeDismissed: boolean;
  needsCalibration: boolean;
  /** The object that the user is aiming at, during the second step of Align. */
  alignmentTarget: SkyObject | null;
  /** `lost` follows a gap in the samples on a phone with no magnetometer. */
  alignmentStatus: 'none' | 'aligned' | 'lost';
}

export type SensorProblem = 'noMotionSensors' | 'noMagnetometer' | 'alignmentLost' | 'silent';

export const useTrackingStore = create<TrackingStore>(() => ({
  availability: null,
  isSilent: false,
  isNoticeDismissed: false,
  needsCalibration: false,
  alignmentTarget: null,
  alignmentStatus: 'none',
}));

/** Returns the reason why the view cannot follow the phone, or null if it can. */
export const selectSensorProblem = (state: TrackingStore): SensorProblem | null => {
  const { availability, alignmentStatus } = state;
  if (!availability) return null;
  if (!availability.accelerometer) return 'noMotionSensors';
  if (state.isSilent) return 'silent';
  if (availability.magnetometer || state.alignmentTarget || alignmentStatus === 'aligned') {
    return null;
  }
  return alignmentStatus === 'lost' ? 'alignmentLost' : 'noMagnetometer';
};

/** While false, the app is in manual mode whatever the stored `viewMode`. */
export const selectCanTrack = (state: TrackingStore): boolean =>
  selectSensorProblem(state) === null;

/** Align needs the vertical, and one sensor that follows turns about it. */
export const selectCanAlign = ({ availability, isSilent }: TrackingStore): boolean =>
  availability !== null &&
  availability.accelerometer &&
  (availability.gyroscope || availability.magnetometer) &&
  !isSilent;
