import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { MAX_ENTRY_LENGTH } from '@/helpers/numericText';

export interface QueryFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export const QueryField = ({
  label,
  query,
  onChangeQuery,
  autoFocus,
}: QueryFieldProps): ReactElement => {
  const { t } = useTranslation('places');
  return (
    <TextField
      label={label}
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      enterKeyHint="search"
      errorMessage={query.length > MAX_ENTRY_LENGTH ? t('queryTooLong') : undefined}
      action={
        query !== '' && (
          <IconButton icon="close" label={t('clearText')} onPress={() => onChangeQuery('')} />
        )
      }
    />
  );
};
