import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EyeSafetyWarning } from '@/components/object/EyeSafetyWarning';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { getDateTimeFields } from '@/helpers/timeSteps';
import { useObserver } from '@/hooks/useObserver';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { describeEvent } from './describeEvent';
import type { CalendarEntry, CalendarMonth } from './generateCalendar';
import { TonightRow } from './TonightRow';

const EventRow = memo(function EventRow({ event, bestUtcMs }: CalendarEntry): ReactElement {
  const { t } = useTranslation('tonight');
  const { latitudeDeg, timeZone } = useObserver();
  const timeFormat = useTimeFormat();
  const openSky = useOpenSky();
  const viewUtcMs = bestUtcMs ?? event.utcMs;
  const bestTimeCaption = timeFormat.isSameDay(viewUtcMs, event.utcMs)
    ? t('bestAt')
    : t('bestOn', { date: timeFormat.formatMonthDay(viewUtcMs) });

  return (
    <TonightRow
      leading={
        <View className="min-w-10 items-center rounded-lg bg-raised p-1">
          <Typography variant="tiny" color="muted">
            {timeFormat.formatWeekday(event.utcMs)}
          </Typography>
          <Typography variant="label">{getDateTimeFields(event.utcMs, timeZone).day}</Typography>
        </View>
      }
      {...describeEvent(event, latitudeDeg, timeFormat)}
      timeCaption={bestUtcMs === null ? undefined : bestTimeCaption}
      timeText={timeFormat.formatTime(viewUtcMs)}
      onPress={() => openSky(viewUtcMs, event.object)}
    >
      {event.kind === 'solarEclipse' && <EyeSafetyWarning />}
    </TonightRow>
  );
});

export const MonthSection = ({ month }: { month: CalendarMonth }): ReactElement => {
  const { formatMonthYear } = useTimeFormat();
  return (
    <View className="pb-5">
      <Section title={formatMonthYear(month.utcMs)}>
        {month.entries.map((entry) => (
          <EventRow key={`${entry.event.kind}:${entry.event.utcMs}`} {...entry} />
        ))}
      </Section>
    </View>
  );
};
