import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { activatePlace } from '@/actions/places';
import { Card } from '@/components/Card';
import { CurrentLocationCard } from '@/components/location/CurrentLocationCard';
import { AddPlaceButtons } from '@/components/places/AddPlaceButtons';
import { KeyboardSpacer } from '@/components/places/KeyboardSpacer';
import { ListMessage } from '@/components/places/ListMessage';
import { PlaceRow } from '@/components/places/PlaceRow';
import { QueryField } from '@/components/places/QueryField';
import { Screen } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useServices } from '@/hooks/useServices';
import { useSortedPlaces } from '@/hooks/useSortedPlaces';
import { usePlacesStore } from '@/stores/places.store';

const MIN_PLACE_COUNT_FOR_FILTER = 10;

export const PlacesScreen = (): ReactElement => {
  const { t } = useTranslation(['places', 'common']);
  const { storage } = useServices();
  const scrollProps = useScrollProps();
  const [query, setQuery] = useState('');
  const places = useSortedPlaces(query);
  const placeCount = usePlacesStore((state) => state.places.length);
  const pickPlace = useCallback((id: string | null) => activatePlace(storage, id), [storage]);

  const header = (
    <View className="gap-3 pt-1">
      <CurrentLocationCard onActivate={() => pickPlace(null)} />
      <AddPlaceButtons />
      <Typography role="heading" variant="label" color="muted" className="px-1 pt-2">
        {t('savedPlaces')}
      </Typography>
    </View>
  );

  const emptyMessage =
    placeCount === 0 ? (
      <ListMessage icon="map-marker-star-outline" title={t('empty')} message={t('emptyHint')} />
    ) : (
      <ListMessage icon="map-search-outline" message={t('noMatches')} />
    );

  return (
    <Screen title={t('common:tabs.places')}>
      {(placeCount >= MIN_PLACE_COUNT_FOR_FILTER || query !== '') && (
        <View className="px-4 pb-2">
          <QueryField label={t('filter')} query={query} onChangeQuery={setQuery} />
        </View>
      )}
      <FlatList
        data={places}
        renderItem={({ item }) => <PlaceRow place={item} isEditable onActivate={pickPlace} />}
        ListHeaderComponent={query === '' ? header : null}
        ListEmptyComponent={<Card className="mt-2">{emptyMessage}</Card>}
        ListFooterComponent={KeyboardSpacer}
        contentContainerClassName="px-4"
        windowSize={5}
        {...scrollProps}
      />
    </Screen>
  );
};
