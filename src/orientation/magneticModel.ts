import { magneticField } from 'magvar';

import type { GeoPosition } from '@/types/place';

export interface MagneticModel {
  /** Azimuth of magnetic north. */
  declinationDeg: number;
  /** Angle of the field below the horizon. */
  inclinationDeg: number;
  intensityUt: number;
}

/** Evaluates the World Magnetic Model. Pass the phone's physical position and the real time. */
export const computeMagneticModel = (position: GeoPosition, utcMs: number): MagneticModel => {
  const { declination, inclination, f } = magneticField(
    position.latitudeDeg,
    position.longitudeDeg,
    position.elevationM / 1000,
    new Date(utcMs),
  );
  return { declinationDeg: declination, inclinationDeg: inclination, intensityUt: f / 1000 };
};
