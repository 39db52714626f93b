import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CategoryId, listCategories } from '@/catalog/search/categories';
import { findObjectByKey } from '@/catalog/skyObjects';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Typography } from '@/components/Typography';
import { useCatalog } from '@/hooks/useCatalog';
import { useSettingsStore } from '@/stores/settings.store';
import type { SkyObject } from '@/types/catalog';

export interface SearchCategory {
  id: CategoryId | 'favorites';
  objects: SkyObject[];
}

const CATEGORY_ICONS: Record<SearchCategory['id'], IconName> = {
  favorites: 'heart-outline',
  solarSystem: 'orbit',
  constellations: 'vector-polyline',
  stars: 'star-four-points-outline',
  asterisms: 'vector-triangle',
  messier: 'telescope',
  deepSky: 'blur',
};

export const CategoryList = ({
  onSelect,
}: {
  onSelect: (category: SearchCategory) => void;
}): ReactElement => {
  const { t } = useTranslation('search');
  const catalog = useCatalog();
  const favoriteKeys = useSettingsStore((settings) => settings.favorites);
  const categories = useMemo<SearchCategory[]>(
    () => [
      {
        id: 'favorites',
        objects: favoriteKeys.flatMap((key) => findObjectByKey(catalog, key) ?? []),
      },
      ...listCategories(catalog),
    ],
    [catalog, favoriteKeys],
  );

  return (
    <View>
      {categories
        .filter(({ objects }) => objects.length > 0)
        .map((category) => (
          <View key={category.id} className="border-b border-hairline">
            <ListRow
              className="py-4"
              icon={CATEGORY_ICONS[category.id]}
              title={t(`categories.${category.id}`)}
              trailing={<Typography color="muted">{category.objects.length}</Typography>}
              onPress={() => onSelect(category)}
            />
          </View>
        ))}
    </View>
  );
};
