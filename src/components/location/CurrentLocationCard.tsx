import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { RadioRow } from '@/components/RadioRow';
import { formatCoordinates } from '@/helpers/coordinateFormat';
import { selectHasCurrentLocation, useLocationStore } from '@/stores/location.store';
import { selectActivePlace, usePlacesStore } from '@/stores/places.store';

import { LocationAccessCard } from './LocationAccessCard';

/** The first choice of a place list, or the reason why it is missing. */
export const CurrentLocationCard = ({ onActivate }: { onActivate: () => void }): ReactElement => {
  const { t } = useTranslation('location');
  const hasCurrentLocation = useLocationStore(selectHasCurrentLocation);
  const fix = useLocationStore((state) => state.fix);
  const statusKey = useLocationStore(({ hasFixFailed }) => (hasFixFailed ? 'noFix' : 'locating'));
  const isActive = usePlacesStore((state) => selectActivePlace(state) === null);
  if (!hasCurrentLocation) return <LocationAccessCard />;

  return (
    <Card>
      <RadioRow
        title={t('currentLocation')}
        subtitle={fix ? formatCoordinates(fix) : t(statusKey)}
        trailing={<Icon name="crosshairs-gps" />}
        isChecked={isActive}
        onPress={onActivate}
      />
    </Card>
  );
};
