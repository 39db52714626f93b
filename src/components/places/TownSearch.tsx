import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchTowns, type Town } from '@/catalog/towns';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatCoordinates } from '@/helpers/coordinateFormat';
import type { PlaceInput } from '@/helpers/placeRules';
import { useTownCatalog } from '@/hooks/useTownCatalog';

import { ListMessage } from './ListMessage';
import { SearchList } from './SearchList';

export const TownSearch = ({ onPick }: { onPick: (place: PlaceInput) => void }): ReactElement => {
  const { t } = useTranslation(['places', 'common']);
  const { catalog, hasFailed, retryLoading } = useTownCatalog();
  const [query, setQuery] = useState('');
  const towns = useMemo(() => (catalog ? searchTowns(catalog, query) : []), [catalog, query]);

  const describeTown = ({ place, regionLabel, nearbyTownName }: Town): string => {
    const area = nearbyTownName
      ? t('towns.nearTown', { town: nearbyTownName, region: regionLabel })
      : regionLabel;
    return `${area}\n${formatCoordinates(place)}`;
  };

  const renderMessage = (): ReactElement => {
    if (hasFailed) {
      return (
        <ListMessage icon="alert-circle-outline" message={t('towns.loadFailed')}>
          <Button variant="secondary" label={t('common:retry')} onPress={retryLoading} />
        </ListMessage>
      );
    }
    if (query.trim() === '') {
      return <ListMessage icon="city-variant-outline" message={t('towns.hint')} />;
    }
    const message = t(catalog ? 'towns.noResults' : 'towns.loading');
    return <ListMessage icon="map-search-outline" message={message} />;
  };

  return (
    <Screen title={t('findTown')} hasBackButton>
      <SearchList
        autoFocus
        label={t('towns.searchLabel')}
        query={query}
        onChangeQuery={setQuery}
        data={towns}
        keyExtractor={({ rowIndex }) => String(rowIndex)}
        renderItem={({ item: town }) => (
          <ListRow
            icon="map-marker-outline"
            title={town.place.name}
            subtitle={describeTown(town)}
            onPress={() => onPick(town.place)}
          />
        )}
        ListEmptyComponent={renderMessage()}
      />
    </Screen>
  );
};
