import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import { useScrollProps } from '@/hooks/useScrollProps';

import { KeyboardSpacer } from './KeyboardSpacer';
import { QueryField, type QueryFieldProps } from './QueryField';

/** A query field fixed above its results. */
export const SearchList = <Item,>({
  label,
  query,
  onChangeQuery,
  autoFocus,
  ...listProps
}: QueryFieldProps & FlatListProps<Item>): ReactElement => (
  <>
    <View className="px-4 pb-2">
      <QueryField label={label} query={query} onChangeQuery={onChangeQuery} autoFocus={autoFocus} />
    </View>
    <FlatList
      // A new query starts at the top, and renders only the first rows before the next keystroke.
      key={query}
      ListFooterComponent={KeyboardSpacer}
      {...useScrollProps()}
      {...listProps}
    />
  </>
);
