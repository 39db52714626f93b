import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listTimeZones, searchTimeZones } from '@/catalog/timeZoneSearch';
import { fillPlaceForm } from '@/components/places/fillPlaceForm';
import { ListMessage } from '@/components/places/ListMessage';
import { SearchList } from '@/components/places/SearchList';
import { RadioRow } from '@/components/RadioRow';
import { Screen } from '@/components/Screen';
import { previewTimeZone } from '@/helpers/placeForm';
import { formatTimeZone, isKnownTimeZone } from '@/helpers/placeTimeZone';
import { createTimeFormat } from '@/helpers/timeFormat';
import { useClockPreferences } from '@/hooks/useClockPreferences';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { usePlaceForm } from '@/hooks/usePlaceForm';
import { useServices } from '@/hooks/useServices';
import { useTownCatalog } from '@/hooks/useTownCatalog';

/** Chooses the time zone of the place form. */
export const TimeZoneScreen = (): ReactElement => {
  const { t } = useTranslation('places');
  const { clock } = useServices();
  const clockPreferences = useClockPreferences();
  const form = usePlaceForm();
  const { closeScreen } = useCloseScreen();
  const { catalog } = useTownCatalog();
  const [entries] = useState(listTimeZones);
  const [query, setQuery] = useState('');
  const formTimeZone = previewTimeZone(form.getValues());
  const isAutomatic = formTimeZone !== form.getValues('timeZoneOverride')?.timeZone;
  const checkedTimeZone = isAutomatic ? null : formTimeZone;

  const results = useMemo(() => {
    const matches = searchTimeZones(entries, catalog, query);
    return checkedTimeZone && query === '' ? [...new Set([checkedTimeZone, ...matches])] : matches;
  }, [entries, catalog, query, checkedTimeZone]);

  const pickTimeZone = (timeZone: string | null): void => {
    const timeZoneOverride = timeZone === null ? null : { timeZone, replacedTimeZone: null };
    fillPlaceForm(form, { timeZoneOverride });
    closeScreen();
  };

  const formatOffset = (timeZone: string): string =>
    isKnownTimeZone(timeZone)
      ? createTimeFormat(timeZone, clockPreferences).formatUtcOffset(clock.getNowMs())
      : t('timeZones.unknown');

  const automaticRow = (
    <RadioRow
      title={t('timeZones.automatic')}
      subtitle={t('timeZones.automaticHint')}
      isChecked={isAutomatic}
      onPress={() => pickTimeZone(null)}
    />
  );

  return (
    <Screen title={t('form.timeZone')} hasBackButton>
      <SearchList
        label={t('timeZones.searchLabel')}
        query={query}
        onChangeQuery={setQuery}
        data={results}
        keyExtractor={(timeZone) => timeZone}
        renderItem={({ item: timeZone }) => (
          <RadioRow
            title={formatTimeZone(timeZone)}
            subtitle={formatOffset(timeZone)}
            isChecked={timeZone === checkedTimeZone}
            onPress={() => pickTimeZone(timeZone)}
          />
        )}
        ListHeaderComponent={query === '' ? automaticRow : null}
        ListEmptyComponent={<ListMessage icon="web-clock" message={t('timeZones.noResults')} />}
      />
    </Screen>
  );
};
