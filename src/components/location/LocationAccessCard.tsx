import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLocationSettings, requestLocationAccess } from '@/actions/location';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';
import { useServices } from '@/hooks/useServices';
import { useLocationStore } from '@/stores/location.store';

/** Says why the location is unavailable and what it is for, and offers the way to turn it on. */
export const LocationAccessCard = (): ReactElement | null => {
  const { t } = useTranslation('location');
  const { location } = useServices();
  const access = useLocationStore((state) => state.access);
  if (access === null || access === 'granted') return null;

  const canAsk = access === 'undetermined' || access === 'denied';
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row gap-3">
        <Icon name="map-marker-off-outline" />
        <View className="flex-1">
          <Typography variant="emphasis">{t(`access.${access}`)}</Typography>
          <Typography variant="detail" color="muted">
            {t('explanation.message')}
          </Typography>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t(canAsk ? 'access.allow' : 'access.openSettings')}
        onPress={() =>
          canAsk ? requestLocationAccess(location) : openLocationSettings(location, access)
        }
      />
    </Card>
  );
};
