import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deletePlace } from '@/actions/places';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RadioRow } from '@/components/RadioRow';
import { formatCoordinates } from '@/helpers/coordinateFormat';
import { formatPlaceName } from '@/helpers/placeName';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';
import type { Place } from '@/types/place';

interface PlaceRowProps {
  place: Place;
  isEditable?: boolean;
  onActivate: (id: string) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  isEditable = false,
  onActivate,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation('places');
  const { storage } = useServices();
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  const { id, name } = place;
  return (
    <Card className="mt-2 flex-row items-center">
      <RadioRow
        className={isEditable ? 'flex-1 pr-0' : 'flex-1'}
        title={formatPlaceName(name, isNightMode)}
        subtitle={formatCoordinates(place)}
        isChecked={place.isActive}
        onPress={() => onActivate(id)}
      />
      {isEditable && (
        <View className="flex-row pr-1">
          <IconButton
            icon="pencil-outline"
            label={t('editNamed', { name })}
            onPress={() => router.navigate({ pathname: '/place/form', params: { id } })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('deleteNamed', { name })}
            onPress={() => deletePlace(storage, place)}
          />
        </View>
      )}
    </Card>
  );
});
