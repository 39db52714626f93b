import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatListProps, View } from 'react-native';

import { activatePlace } from '@/actions/places';
import { closeSheet } from '@/actions/sheets';
import { AddPlaceButtons } from '@/components/places/AddPlaceButtons';
import { PlaceRow } from '@/components/places/PlaceRow';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useServices } from '@/hooks/useServices';
import { useSortedPlaces } from '@/hooks/useSortedPlaces';
import { selectHasCurrentLocation, useLocationStore } from '@/stores/location.store';
import type { Place } from '@/types/place';

import { CurrentLocationCard } from './CurrentLocationCard';

/** With more places, the sheet takes the full height and virtualizes its rows. */
const MAX_FITTED_PLACE_COUNT = 5;

export const PlacePickerSheet = (): ReactElement => {
  const { t } = useTranslation(['location', 'places']);
  const { storage } = useServices();
  const places = useSortedPlaces();
  const hasCurrentLocation = useLocationStore(selectHasCurrentLocation);

  const pickPlace = useCallback(
    (id: string | null) => {
      void activatePlace(storage, id);
      closeSheet('placePicker');
    },
    [storage],
  );

  const locationCard = <CurrentLocationCard onActivate={() => pickPlace(null)} />;
  // Without a current location the card is a tall explanation, which must not hide the places.
  const header = hasCurrentLocation ? locationCard : null;
  const footer = hasCurrentLocation ? null : <View className="pt-3">{locationCard}</View>;
  const listProps: FlatListProps<Place> = {
    data: places,
    renderItem: ({ item }) => <PlaceRow place={item} onActivate={pickPlace} />,
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 8 },
  };

  return (
    <Sheet
      title={t('picker.title')}
      maxHeightFraction={0.85}
      listProps={places.length > MAX_FITTED_PLACE_COUNT ? listProps : undefined}
      footer={
        <View className="border-t border-hairline px-4 py-3">
          <AddPlaceButtons />
        </View>
      }
      onClosed={() => closeSheet('placePicker')}
    >
      <View>
        {header}
        {places.map((place) => (
          <PlaceRow key={place.id} place={place} onActivate={pickPlace} />
        ))}
        {places.length === 0 && (
          <Typography variant="detail" color="muted" className="px-1 pt-3">
            {t('places:empty')}
          </Typography>
        )}
        {footer}
      </View>
    </Sheet>
  );
};
