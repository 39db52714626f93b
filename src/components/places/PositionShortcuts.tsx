import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestFix } from '@/actions/location';
import { Button } from '@/components/Button';
import { ErrorMessage } from '@/components/ErrorMessage';
import { LocationAccessCard } from '@/components/location/LocationAccessCard';
import { createPositionValues } from '@/helpers/placeForm';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { useServices } from '@/hooks/useServices';
import { useLocationStore } from '@/stores/location.store';

import { fillPlaceForm } from './fillPlaceForm';

/** Fills the form from the device's position or from a town. */
export const PositionShortcuts = (): ReactElement => {
  const { t } = useTranslation(['places', 'location']);
  const { location } = useServices();
  const { setValue } = usePlaceForm();
  const hasAccess = useLocationStore(({ access }) => access === 'granted');
  const [status, setStatus] = useState<'idle' | 'requested' | 'failed'>('idle');
  // A request made without access continues once the user has granted it.
  const isLocating = status === 'requested' && hasAccess;

  useEffect(() => {
    if (!isLocating) return;
    void requestFix(location).then((fix) => {
      if (fix) fillPlaceForm({ setValue }, createPositionValues(fix));
      setStatus(fix ? 'idle' : 'failed');
    });
  }, [isLocating, location, setValue]);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t(isLocating ? 'location:locating' : 'form.useCurrentPosition')}
          className="max-w-full grow"
          disabled={isLocating}
          onPress={() => setStatus('requested')}
        />
        <Button
          variant="secondary"
          icon="magnify"
          label={t('findTown')}
          className="max-w-full grow"
          onPress={() => router.navigate('/place/form-town')}
        />
      </View>
      {status === 'requested' && <LocationAccessCard />}
      {status === 'failed' && <ErrorMessage message={t('form.positionFailed')} />}
    </View>
  );
};
