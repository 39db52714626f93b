import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { closeSheet } from '@/actions/sheets';
import { prepareSearchIndex } from '@/catalog/search/searchIndex';
import { searchObjects } from '@/catalog/search/searchObjects';
import { getObjectKey } from '@/catalog/skyObjects';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { MAX_ENTRY_LENGTH } from '@/helpers/numericText';
import { useCatalog } from '@/hooks/useCatalog';
import { useSettingsStore } from '@/stores/settings.store';

import { CategoryList, type SearchCategory } from './CategoryList';
import { KeyGrid } from './KeyGrid';
import { SearchResultRow } from './SearchResultRow';

export const SearchSheet = (): ReactElement => {
  const { t } = useTranslation('search');
  const catalog = useCatalog();
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<SearchCategory | null>(null);

  const isTooLong = text.length > MAX_ENTRY_LENGTH;
  const query = useDeferredValue(isTooLong ? '' : text.trim());
  const openCategory = query === '' ? category : null;
  const objects = useMemo(
    () => openCategory?.objects ?? searchObjects(catalog, query),
    [catalog, openCategory, query],
  );

  useEffect(() => void prepareSearchIndex(catalog), [catalog]);

  const emptyState =
    query === '' ? (
      <CategoryList onSelect={setCategory} />
    ) : (
      <Typography role="alert" color="muted" className="p-6 text-center">
        {t('noResults')}
      </Typography>
    );

  return (
    <Sheet
      title={openCategory ? t(`categories.${openCategory.id}`) : t('title')}
      headerAction={
        openCategory && (
          <IconButton
            icon="arrow-left"
            label={t('allCategories')}
            onPress={() => setCategory(null)}
          />
        )
      }
      toolbar={
        <View className="px-4 pb-2">
          <TextField
            label={t('field')}
            placeholder={t('examples')}
            value={text}
            errorMessage={isTooLong ? t('tooLong', { limit: MAX_ENTRY_LENGTH }) : undefined}
            autoCapitalize="none"
            returnKeyType="search"
            showSoftInputOnFocus={!isNightMode}
            contextMenuHidden={isNightMode}
            action={
              text !== '' && (
                <IconButton icon="close-circle" label={t('clear')} onPress={() => setText('')} />
              )
            }
            onChangeText={setText}
          />
        </View>
      }
      footer={isNightMode && <KeyGrid onChangeText={setText} />}
      listProps={{
        data: objects,
        keyExtractor: getObjectKey,
        renderItem: ({ item }) => <SearchResultRow object={item} />,
        ListEmptyComponent: emptyState,
        windowSize: 3,
      }}
      onClosed={() => closeSheet('search')}
    />
  );
};
