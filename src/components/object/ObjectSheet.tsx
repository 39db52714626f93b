import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { toggleFavorite } from '@/actions/settings';
import { closeSheet } from '@/actions/sheets';
import { pausePlayback } from '@/actions/time';
import { getObjectKey, getObjectName } from '@/catalog/skyObjects';
import { IconButton } from '@/components/IconButton';
import { AlignButton } from '@/components/sensors/AlignButton';
import { Sheet } from '@/components/Sheet';
import { getObjectType } from '@/helpers/objectType';
import { useCatalog } from '@/hooks/useCatalog';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import { useSkyTime } from '@/hooks/useSkyTime';
import { useSettingsStore } from '@/stores/settings.store';
import type { SkyObject } from '@/types/catalog';

import { AltitudeChart } from './AltitudeChart';
import { computeObjectDetails } from './computeObjectDetails';
import { EyeSafetyWarning } from './EyeSafetyWarning';
import { ObjectFacts } from './ObjectFacts';
import { ObjectSummary } from './ObjectSummary';
import { PassTimes } from './PassTimes';
import { PositionCard } from './PositionCard';

/** The sky turns by less than the displayed 0.1° in this time. */
const LIVE_INTERVAL_MS = 20_000;
/** At the default text size. It leaves the center of the view, and so the object, uncovered. */
const MAX_HEIGHT_FRACTION = 0.5;

const FavoriteButton = ({ object }: { object: SkyObject }): ReactElement => {
  const { t } = useTranslation('object');
  const { storage } = useServices();
  const key = getObjectKey(object);
  const isFavorite = useSettingsStore(({ favorites }) => favorites.includes(key));
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavorite}
      label={t('favorite')}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accent' : 'muted'}
      onPress={() => toggleFavorite(storage, key)}
    />
  );
};

export const ObjectSheet = ({ object }: { object: SkyObject }): ReactElement => {
  const { t } = useTranslation('object');
  const { clock } = useServices();
  const catalog = useCatalog();
  const observer = useObserver();
  const getTypeLabel = useObjectTypeLabel();
  const { fontScale } = useWindowDimensions();
  const utcMs = useSkyTime(LIVE_INTERVAL_MS);
  const details = useMemo(
    () => computeObjectDetails(catalog, object, utcMs, observer),
    [catalog, object, utcMs, observer],
  );
  const isSun = getObjectType(object) === 'sun';
  const name = getObjectName(object);
  const type = getTypeLabel(object);

  // During playback the values could not be read, and a time would change under the finger.
  useEffect(() => pausePlayback(clock), [clock]);

  return (
    <Sheet
      title={name}
      subtitle={type}
      spokenTitle={t('spokenPosition', {
        name,
        type,
        altitudeDeg: Math.round(details.position.altitudeDeg),
        azimuthDeg: Math.round(details.position.azimuthDeg) % 360,
      })}
      headerAction={<FavoriteButton object={object} />}
      maxHeightFraction={MAX_HEIGHT_FRACTION * fontScale}
      onClosed={() => closeSheet('object')}
    >
      <ObjectSummary details={details} />
      {isSun && <EyeSafetyWarning />}
      <PositionCard position={details.position} />
      <PassTimes details={details} />
      {!isSun && <AltitudeChart details={details} />}
      <ObjectFacts details={details} />
      <AlignButton object={object} />
    </Sheet>
  );
};
