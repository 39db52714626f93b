import { formatFloat } from './shaders/glsl';

/** A star of magnitude 0 has this radius at `REFERENCE_FOV_DEG`. */
const BASE_RADIUS_PT = 3.7;
const RADIUS_DECAY_PER_MAG = 0.25;
const REFERENCE_FOV_DEG = 60;
const ZOOM_GAIN_MAG_PER_OCTAVE = 0.75;
const EXTINCTION_MAG_PER_AIRMASS = 0.22;
/** Limits the airmass at the horizon to 11, which keeps low stars recognizable. */
const AIRMASS_OFFSET = 0.1;

/** Stars are drawn this many magnitudes brighter as the view narrows. */
export const computeZoomGainMag = (fovDeg: number): number =>
  ZOOM_GAIN_MAG_PER_OCTAVE * Math.log2(REFERENCE_FOV_DEG / fovDeg);

export const computeStarRadiusPt = (magnitude: number, zoomGainMag: number): number =>
  BASE_RADIUS_PT * Math.exp(RADIUS_DECAY_PER_MAG * (zoomGainMag - magnitude));

/** Mirrored below the horizon, where the map still shows stars. */
export const computeExtinctionMag = (sinAltitude: number, atmosphereOpacity: number): number =>
  (atmosphereOpacity * EXTINCTION_MAG_PER_AIRMASS * (1 - Math.abs(sinAltitude))) /
  (Math.abs(sinAltitude) + AIRMASS_OFFSET);

/** The GPU's counterpart of the two functions above. */
export const STAR_APPEARANCE_CHUNK = /* glsl */ `
float computeStarRadiusPt(float magnitude, float zoomGainMag) {
  return ${formatFloat(BASE_RADIUS_PT)}
    * exp(${formatFloat(RADIUS_DECAY_PER_MAG)} * (zoomGainMag - magnitude));
}

float computeExtinctionMag(float sinAltitude, float atmosphereOpacity) {
  return atmosphereOpacity * ${formatFloat(EXTINCTION_MAG_PER_AIRMASS)} * (1.0 - abs(sinAltitude))
    / (abs(sinAltitude) + ${formatFloat(AIRMASS_OFFSET)});
}
`;
