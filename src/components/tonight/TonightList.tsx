import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { Typography } from '@/components/Typography';
import { useCatalog } from '@/hooks/useCatalog';
import { useNightMemo } from '@/hooks/useNightMemo';
import { useObserver } from '@/hooks/useObserver';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useSlicedComputation } from '@/hooks/useSlicedComputation';
import type { TonightInputs } from '@/hooks/useTonightInputs';

import { computeTonight } from './computeTonight';
import { type CalendarMonth, generateCalendar, groupUpcomingEntries } from './generateCalendar';
import { MonthSection } from './MonthSection';
import { NightOverview } from './NightOverview';

const renderMonth: ListRenderItem<CalendarMonth> = ({ item }) => <MonthSection month={item} />;

/** The night's overview, followed by the events of the next 12 months. */
export const TonightList = ({
  utcMs,
  position,
  isVisible,
}: TonightInputs & { isVisible: boolean }): ReactElement => {
  const { t } = useTranslation('tonight');
  const catalog = useCatalog();
  const { timeZone } = useObserver();
  const scrollProps = useScrollProps();
  const tonight = useNightMemo(computeTonight, utcMs, position);
  const calendarSteps = useMemo(
    () => generateCalendar(catalog, tonight.night, position),
    [catalog, tonight.night, position],
  );
  const calendar = useSlicedComputation(calendarSteps, isVisible);
  const months = groupUpcomingEntries(calendar.value ?? [], utcMs, timeZone);

  return (
    <FlatList
      data={months}
      renderItem={renderMonth}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      contentContainerClassName="px-4 pb-3"
      ListHeaderComponent={
        <>
          <NightOverview
            tonight={tonight}
            utcMs={utcMs}
            position={position}
            isVisible={isVisible}
          />
          <Typography role="heading" variant="heading" className="px-1 pb-3 pt-8">
            {t('events.title')}
          </Typography>
        </>
      }
      ListFooterComponent={
        calendar.isDone && months.length > 0 ? null : (
          <Typography variant="detail" color="muted" className="px-1 pb-5">
            {t(calendar.isDone ? 'events.empty' : 'events.searching')}
          </Typography>
        )
      }
      {...scrollProps}
    />
  );
};
