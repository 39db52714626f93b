import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openSheet } from '@/actions/sheets';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useObserver } from '@/hooks/useObserver';
import { useObserverName } from '@/hooks/useObserverName';
import { useSkyTime } from '@/hooks/useSkyTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTimeStore } from '@/stores/time.store';

const OBSERVER_ICONS = {
  place: 'map-marker',
  fix: 'crosshairs-gps',
  fallback: 'map-marker-question',
} as const;

const PlaceButton = (): ReactElement => {
  const { t } = useTranslation('sky');
  const { source } = useObserver();
  const name = useObserverName();
  return (
    <Touchable
      aria-label={t('strip.changePlace', { name })}
      className="shrink grow basis-24 flex-row items-center gap-1.5"
      onPress={() => openSheet('placePicker')}
    >
      <Icon name={OBSERVER_ICONS[source]} sizePt={16} />
      <Typography variant="caption" numberOfLines={2} className="shrink">
        {name}
      </Typography>
    </Touchable>
  );
};

const TimeButton = (): ReactElement => {
  const { t } = useTranslation('sky');
  const { formatDate, formatTime } = useTimeFormat();
  const utcMs = useSkyTime();
  const isLive = useTimeStore((time) => time.live);
  const texts = {
    date: formatDate(utcMs),
    time: formatTime(utcMs),
    mode: t(isLive ? 'strip.live' : 'strip.manualTime'),
  };
  return (
    <Touchable
      aria-label={t('strip.changeTime', texts)}
      className="max-w-full flex-row flex-wrap content-center items-center gap-x-2 py-1"
      onPress={() => openSheet('time')}
    >
      <View className="items-end">
        <Typography variant="label">{texts.time}</Typography>
        <Typography variant="tiny" color="muted">
          {texts.date}
        </Typography>
      </View>
      <Chip label={texts.mode} isActive={isLive} />
    </Touchable>
  );
};

export const TopStrip = (): ReactElement => (
  <View className="w-full max-w-md flex-row flex-wrap items-center gap-x-2 self-center rounded-xl border border-hairline bg-surface/80 px-3">
    <PlaceButton />
    <TimeButton />
  </View>
);
