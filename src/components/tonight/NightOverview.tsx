import { router } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Night } from '@/astronomy/night';
import { Notice } from '@/components/Notice';
import { Typography } from '@/components/Typography';
import { DAY_MS } from '@/helpers/timeUnits';
import { useCatalog } from '@/hooks/useCatalog';
import { useObserver } from '@/hooks/useObserver';
import { useObserverName } from '@/hooks/useObserverName';
import { useSlicedComputation } from '@/hooks/useSlicedComputation';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { TonightInputs } from '@/hooks/useTonightInputs';
import { useSettingsStore } from '@/stores/settings.store';

import type { Tonight } from './computeTonight';
import {
  convertViewToTarget,
  generateDeepSkyTargets,
  generateFavoriteTargets,
} from './generateTargets';
import { MoonSection } from './MoonSection';
import { NightCard } from './NightCard';
import { TargetSection } from './TargetSection';

const PlaceAndDates = ({ night }: { night: Night }): ReactElement => {
  const { t } = useTranslation('tonight');
  const { source } = useObserver();
  const observerName = useObserverName();
  const { formatMonthDay, formatDate } = useTimeFormat();
  return (
    <>
      <Typography variant="detail" color="muted" className="px-1">
        {t('nightDates', {
          place: observerName,
          start: formatMonthDay(night.midnightUtcMs - DAY_MS / 2),
          end: formatDate(night.midnightUtcMs + DAY_MS / 2),
        })}
      </Typography>
      {source === 'fallback' && (
        <Notice
          icon="map-marker-question"
          message={t('choosePlaceNotice')}
          actions={[{ label: t('choosePlace'), onPress: () => router.navigate('/places') }]}
        />
      )}
    </>
  );
};

interface NightOverviewProps extends TonightInputs {
  tonight: Tonight;
  isVisible: boolean;
}

/** Everything on the Tonight tab above the calendar. */
export const NightOverview = memo(function NightOverview({
  tonight,
  utcMs,
  position,
  isVisible,
}: NightOverviewProps): ReactElement {
  const catalog = useCatalog();
  const favoriteKeys = useSettingsStore((settings) => settings.favorites);
  const { night, planetViews } = tonight;
  const { midnightUtcMs } = night;
  const deepSkySteps = useMemo(
    () => generateDeepSkyTargets(catalog, night, position),
    [catalog, night, position],
  );
  const favoriteSteps = useMemo(
    () => generateFavoriteTargets(catalog, favoriteKeys, night, position),
    [catalog, favoriteKeys, night, position],
  );
  const planets = planetViews.map(convertViewToTarget);
  const deepSky = useSlicedComputation(deepSkySteps, isVisible);
  const favorites = useSlicedComputation(favoriteSteps, isVisible);

  return (
    <View className="gap-5">
      <View className="gap-3">
        <PlaceAndDates night={night} />
        <NightCard night={night} utcMs={utcMs} />
      </View>
      <MoonSection tonight={tonight} latitudeDeg={position.latitudeDeg} />
      <TargetSection name="planets" targets={planets} fallbackUtcMs={midnightUtcMs} />
      <TargetSection name="deepSky" targets={deepSky.value} fallbackUtcMs={midnightUtcMs} />
      <TargetSection name="favorites" targets={favorites.value} fallbackUtcMs={midnightUtcMs} />
    </View>
  );
});
