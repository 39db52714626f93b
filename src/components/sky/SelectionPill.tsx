import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearSelection, selectObject } from '@/actions/selection';
import { resumeTracking } from '@/actions/viewMode';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import { computePass } from '@/astronomy/pass';
import { getObjectName } from '@/catalog/skyObjects';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { getObjectType } from '@/helpers/objectType';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import { useSkyTime } from '@/hooks/useSkyTime';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTrackingMode } from '@/hooks/useTrackingMode';
import { useTimeStore } from '@/stores/time.store';
import type { SkyObject } from '@/types/catalog';

/** Returns "Below horizon" with the next rise, or null while `object` is up. */
const useHorizonNote = (object: SkyObject): string | null => {
  const { t } = useTranslation(['sky', 'common']);
  const observer = useObserver();
  const utcMs = useSkyTime();
  const { formatEventTime } = useTimeFormat();
  const isPlaying = useTimeStore((time) => time.playback !== null);

  return useMemo(() => {
    if (computeObjectPosition(object, utcMs, observer).altitudeDeg >= 0) return null;
    const note = t('common:belowHorizon');
    // The rise search is too slow to repeat at playback's update rate.
    if (isPlaying) return note;
    const { status, rise } = computePass(object, utcMs, observer);
    if (status === 'doesNotRise') return `${note} · ${t('selection.doesNotRise')}`;
    if (status !== 'down' || !rise) return null;
    return `${note} · ${t('selection.rises', { time: formatEventTime(rise.utcMs, utcMs) })}`;
  }, [formatEventTime, isPlaying, object, observer, t, utcMs]);
};

/** Names the marked object, and opens its sheet. */
export const SelectionPill = ({ object }: { object: SkyObject }): ReactElement => {
  const { t } = useTranslation('sky');
  const { storage } = useServices();
  const getTypeLabel = useObjectTypeLabel();
  const horizonNote = useHorizonNote(object);
  const trackingMode = useTrackingMode();
  // In landscape the pill is narrow, and a second row would reach the reticle.
  const textWidthClass = useIsLandscape() ? 'basis-28' : 'basis-44';
  const warning =
    horizonNote ?? (getObjectType(object) === 'sun' ? t('selection.eyeSafety') : null);

  return (
    <View
      role="group"
      aria-label={t('selection.label')}
      className="w-full max-w-md flex-row items-center gap-1 self-center rounded-3xl border border-hairline bg-surface/90 pl-4 pr-1"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Touchable
          className={`shrink grow justify-center py-1 ${textWidthClass}`}
          onPress={() => selectObject(object)}
        >
          <Typography variant="label">{getObjectName(object)}</Typography>
          <Typography variant="caption" color={warning ? 'warning' : 'muted'}>
            {warning ?? getTypeLabel(object)}
          </Typography>
        </Touchable>
        {(trackingMode === 'paused' || trackingMode === 'manual') && (
          <Touchable className="justify-center" onPress={() => resumeTracking(storage)}>
            <Typography variant="label" color="accent">
              {t('selection.guide')}
            </Typography>
          </Touchable>
        )}
      </View>
      <IconButton icon="close" label={t('selection.clear')} onPress={clearSelection} />
    </View>
  );
};
