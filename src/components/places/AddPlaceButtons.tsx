import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

export const AddPlaceButtons = (): ReactElement => {
  const { t } = useTranslation('places');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="plus"
        label={t('addPlace')}
        className="max-w-full grow"
        onPress={() => router.navigate('/place/form')}
      />
      <Button
        variant="secondary"
        icon="magnify"
        label={t('findTown')}
        className="max-w-full grow"
        onPress={() => router.navigate('/place/towns')}
      />
    </View>
  );
};
