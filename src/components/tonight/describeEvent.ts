import type {
  ConjunctionEvent,
  EclipseEvent,
  SeasonEvent,
  SkyEvent,
} from '@/astronomy/events/types';
import { describeIllumination } from '@/components/object/describeObject';
import { formatAngularSize } from '@/helpers/angleFormat';
import type { TimeFormat } from '@/helpers/timeFormat';
import { i18n } from '@/locales/i18n';

import { describeInterval } from './describeNight';

interface EventDescription {
  title: string;
  detail?: string;
}

const describeSeason = ({ season }: SeasonEvent, latitudeDeg: number): EventDescription => {
  const title = i18n.t(`tonight:events.seasons.${season}`);
  if (season === 'marchEquinox' || season === 'septemberEquinox') {
    return { title, detail: i18n.t('tonight:events.equinoxDetail') };
  }
  const winterSolstice = latitudeDeg >= 0 ? 'decemberSolstice' : 'juneSolstice';
  const nightLength = season === winterSolstice ? 'longestNight' : 'shortestNight';
  return { title, detail: i18n.t(`tonight:events.${nightLength}`) };
};

const describeConjunction = (event: ConjunctionEvent): EventDescription => ({
  title: i18n.t('tonight:events.conjunction', {
    first: event.object.name,
    second: event.secondObject.name,
  }),
  detail: i18n.t(`tonight:events.${event.isNearSun ? 'conjunctionNearSun' : 'conjunctionDetail'}`, {
    separation: formatAngularSize(event.separationDeg * 60),
  }),
});

const describeEclipse = (event: EclipseEvent, timeFormat: TimeFormat): EventDescription => ({
  title: i18n.t(`tonight:events.${event.kind}`, {
    kind: i18n.t(`tonight:events.eclipseKinds.${event.eclipseKind}`),
  }),
  detail: i18n.t(`tonight:events.eclipseDetail.${event.visibility}`, {
    interval: describeInterval(event.partialPhase ?? event.span, timeFormat),
  }),
});

export const describeEvent = (
  event: SkyEvent,
  latitudeDeg: number,
  timeFormat: TimeFormat,
): EventDescription => {
  switch (event.kind) {
    case 'moonQuarter':
      return { title: i18n.t(`object:moonPhases.${event.quarter}`) };
    case 'season':
      return describeSeason(event, latitudeDeg);
    case 'meteorShower':
      return {
        title: event.name,
        detail: i18n.t('tonight:events.meteorShowerDetail', {
          rate: event.zenithalHourlyRate,
          illumination: describeIllumination(event.moonIlluminatedFraction),
        }),
      };
    case 'opposition':
      return {
        title: i18n.t('tonight:events.opposition', { name: event.object.name }),
        detail: i18n.t('tonight:events.oppositionDetail'),
      };
    case 'greatestElongation':
      return {
        title: i18n.t('tonight:events.greatestElongation', { name: event.object.name }),
        detail: i18n.t(`tonight:events.elongationDetail.${event.side}`, {
          elongationDeg: Math.round(event.elongationDeg),
        }),
      };
    case 'conjunction':
      return describeConjunction(event);
    case 'lunarEclipse':
    case 'solarEclipse':
      return describeEclipse(event, timeFormat);
  }
};
