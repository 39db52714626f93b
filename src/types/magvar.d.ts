declare module 'magvar' {
  /** Evaluates WMM2025. Angles are in degrees, and the total intensity `f` is in nanoteslas. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): { declination: number; inclination: number; f: number };
}
