import { MathUtils } from 'three';

const MINUS_SIGN = '−';
const COMPASS_POINT_COUNT = 8;
const SECONDS_PER_DAY = 86_400;

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Rounds before it takes the sign, so that a small negative `value` does not read "−0.0". */
const formatTenths = (value: number): string => {
  const tenths = Math.round(Math.abs(value) * 10);
  return `${value < 0 && tenths > 0 ? MINUS_SIGN : ''}${(tenths / 10).toFixed(1)}`;
};

const splitSexagesimal = (totalSeconds: number): [number, string, string] => [
  Math.floor(totalSeconds / 3600),
  padTwoDigits(Math.floor(totalSeconds / 60) % 60),
  padTwoDigits(totalSeconds % 60),
];

export const formatAltitude = (altitudeDeg: number): string => `${formatTenths(altitudeDeg)}°`;

/** Returns 0.0° to 359.9°. */
export const formatAzimuth = (azimuthDeg: number): string =>
  `${formatTenths(MathUtils.euclideanModulo(Math.round(azimuthDeg * 10), 3600) / 10)}°`;

export const formatMagnitude = (magnitude: number): string => formatTenths(magnitude);

export const formatRightAscension = (raHours: number): string => {
  const totalSeconds = MathUtils.euclideanModulo(Math.round(raHours * 3600), SECONDS_PER_DAY);
  const [hours, minutes, seconds] = splitSexagesimal(totalSeconds);
  return `${hours}h ${minutes}m ${seconds}s`;
};

export const formatDeclination = (decDeg: number): string => {
  const totalArcsec = Math.round(Math.abs(decDeg) * 3600);
  const [degrees, arcmin, arcsec] = splitSexagesimal(totalArcsec);
  return `${decDeg < 0 && totalArcsec > 0 ? MINUS_SIGN : '+'}${degrees}° ${arcmin}′ ${arcsec}″`;
};

/** Rounds `value` to `digitCount` significant digits. */
export const roundToSignificantDigits = (value: number, digitCount: number): number =>
  Number(value.toPrecision(digitCount));

/** Returns two significant digits, in degrees, arcminutes or arcseconds. */
export const formatAngularSize = (sizeArcmin: number): string => {
  if (sizeArcmin >= 60) return `${roundToSignificantDigits(sizeArcmin / 60, 2)}°`;
  if (sizeArcmin >= 1) return `${roundToSignificantDigits(sizeArcmin, 2)}′`;
  return `${roundToSignificantDigits(sizeArcmin * 60, 2)}″`;
};

/** Returns the nearest of eight compass points: 0 is north, 1 north-east and 7 north-west. */
export const getCompassPointIndex = (azimuthDeg: number): number =>
  MathUtils.euclideanModulo(
    Math.round((azimuthDeg / 360) * COMPASS_POINT_COUNT),
    COMPASS_POINT_COUNT,
  );
