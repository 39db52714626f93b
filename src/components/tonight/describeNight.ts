import type { HorizontalCoordinates } from '@/astronomy/frames';
import type { Night } from '@/astronomy/night';
import type { TimeInterval } from '@/astronomy/timeSearch';
import { getDirectionName } from '@/components/object/describeObject';
import type { TimeFormat } from '@/helpers/timeFormat';
import { MINUTE_MS } from '@/helpers/timeUnits';
import { i18n } from '@/locales/i18n';

interface NightDescription {
  headline: string;
  detail: string;
}

const describeTotalDuration = (intervals: TimeInterval[]): string => {
  const totalMs = intervals.reduce(
    (sumMs, { startUtcMs, endUtcMs }) => sumMs + endUtcMs - startUtcMs,
    0,
  );
  const totalMinutes = Math.round(totalMs / MINUTE_MS);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (parts.hours === 0) return i18n.t('tonight:duration.minutes', parts);
  return i18n.t(`tonight:duration.${parts.minutes === 0 ? 'hours' : 'hoursAndMinutes'}`, parts);
};

export const describeInterval = (
  { startUtcMs, endUtcMs }: TimeInterval,
  { formatTime }: TimeFormat,
): string =>
  i18n.t('tonight:night.interval', { start: formatTime(startUtcMs), end: formatTime(endUtcMs) });

/** Says where to look, or that there is nothing to see if `view` is null. */
export const describeView = (view: HorizontalCoordinates | null): string =>
  view
    ? i18n.t('tonight:location', {
        altitudeDeg: Math.round(view.altitudeDeg),
        direction: getDirectionName(view.azimuthDeg),
      })
    : i18n.t('tonight:notVisible');

const describeDarkness = (night: Night, timeFormat: TimeFormat): NightDescription => {
  const darkness = night.duskToDawn.astronomical;
  if (!darkness) {
    const name = night.kind === 'polarDay' ? 'polarDay' : 'twilight';
    return {
      headline: i18n.t(`tonight:night.${name}`),
      detail: i18n.t(`tonight:night.${name}Detail`),
    };
  }
  if (night.moonlessIntervals.length === 0) {
    return {
      headline: i18n.t('tonight:night.moonlit'),
      detail: i18n.t('tonight:night.moonlitDetail', {
        duration: describeTotalDuration([darkness]),
      }),
    };
  }
  return {
    headline: i18n.t('tonight:night.moonless', {
      duration: describeTotalDuration(night.moonlessIntervals),
    }),
    detail: night.moonlessIntervals
      .map((interval) => describeInterval(interval, timeFormat))
      .join(', '),
  };
};

/** Says how dark `night` gets, and for how long. */
export const describeNight = (night: Night, timeFormat: TimeFormat): NightDescription => {
  const { headline, detail } = describeDarkness(night, timeFormat);
  const isPolarNight = night.kind === 'polarNight';
  return {
    headline,
    detail: isPolarNight ? `${detail}\n${i18n.t('tonight:night.polarNight')}` : detail,
  };
};
