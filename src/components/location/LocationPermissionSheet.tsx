import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { acceptLocationExplanation } from '@/actions/location';
import { closeSheet, openSheet } from '@/actions/sheets';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useServices } from '@/hooks/useServices';

/** Explains why the app needs the location, before the system asks for it. */
export const LocationPermissionSheet = (): ReactElement => {
  const { t } = useTranslation('location');
  const { location } = useServices();
  return (
    <Sheet
      title={t('explanation.title')}
      maxHeightFraction={1}
      onClosed={() => closeSheet('locationPermission')}
    >
      <View className="flex-row items-center gap-4">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-raised">
          <Icon name="map-marker-radius-outline" color="accent" sizePt={28} />
        </View>
        <Typography color="muted" className="flex-1">
          {t('explanation.message')}
        </Typography>
      </View>
      <View className="gap-2">
        <Button
          label={t('explanation.continue')}
          onPress={() => acceptLocationExplanation(location)}
        />
        <Button
          variant="secondary"
          label={t('explanation.choosePlace')}
          onPress={() => openSheet('placePicker')}
        />
      </View>
    </Sheet>
  );
};
