import type { HorizontalCoordinates } from '@/astronomy/frames';
import { getCompassPointIndex } from '@/helpers/angleFormat';
import type { TimeFormat } from '@/helpers/timeFormat';
import { i18n } from '@/locales/i18n';
import type { SkyObject } from '@/types/catalog';

import type { ObjectDetails } from './computeObjectDetails';

const MAX_LOW_ALTITUDE_DEG = 20;
const MIN_HIGH_ALTITUDE_DEG = 50;
const MIN_OVERHEAD_ALTITUDE_DEG = 80;

/** Returns a compass point in words, such as "south-west". */
export const getDirectionName = (azimuthDeg: number): string | undefined =>
  i18n.t('object:directions', { returnObjects: true })[getCompassPointIndex(azimuthDeg)];

const describeLocation = ({ altitudeDeg, azimuthDeg }: HorizontalCoordinates): string => {
  const direction = getDirectionName(azimuthDeg);
  if (altitudeDeg >= MIN_OVERHEAD_ALTITUDE_DEG) return i18n.t('object:location.overhead');
  if (altitudeDeg >= MIN_HIGH_ALTITUDE_DEG) return i18n.t('object:location.high', { direction });
  if (altitudeDeg > MAX_LOW_ALTITUDE_DEG) return i18n.t('object:location.middle', { direction });
  return i18n.t('object:location.low', { direction });
};

/** Returns one sentence that says where to look, and what happens next. */
export const describeVisibility = (
  { utcMs, position, pass }: ObjectDetails,
  { formatEventTime }: TimeFormat,
): string => {
  const location = describeLocation(position);
  if (pass.status === 'upAllDay') return i18n.t('object:summary.staysUp', { location });
  if (pass.status === 'up' && pass.set) {
    return i18n.t('object:summary.sets', {
      location,
      time: formatEventTime(pass.set.utcMs, utcMs),
    });
  }
  if (pass.status === 'down' && pass.rise) {
    return i18n.t('object:summary.rises', {
      direction: getDirectionName(pass.rise.azimuthDeg),
      time: formatEventTime(pass.rise.utcMs, utcMs),
    });
  }
  return i18n.t('object:summary.staysDown');
};

/** Returns an empty string for an object that has no description. */
export const getObjectDescription = ({ kind, id }: SkyObject): string =>
  i18n.t(`descriptions:${kind}_${id}`, { defaultValue: '' });

export const describeIllumination = (illuminatedFraction: number): string =>
  i18n.t('object:values.illumination', { percent: Math.round(100 * illuminatedFraction) });
