import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateSettings } from '@/actions/settings';
import { EyeSafetyWarning } from '@/components/object/EyeSafetyWarning';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import type { TimeFormat } from '@/helpers/timeFormat';
import { getDateTimeFields } from '@/helpers/timeSteps';
import { useObserver } from '@/hooks/useObserver';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useServices } from '@/hooks/useServices';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { FOV_RANGE_DEG } from '@/types/settings';

import { describeEvent } from './describeEvent';
import type { CalendarEntry, CalendarMonth } from './generateCalendar';
import { TonightRow } from './TonightRow';

interface EventRowProps extends CalendarEntry {
  timeFormat: TimeFormat;
}

const EventRow = memo(function EventRow({
  event,
  bestUtcMs,
  isUnobservable,
  timeFormat,
}: EventRowProps): ReactElement {
  const { t } = useTranslation('tonight');
  const { latitudeDeg, timeZone } = useObserver();
  const { storage } = useServices();
  const openSky = useOpenSky();
  const { title, detail } = describeEvent(event, latitudeDeg, timeFormat);
  const viewUtcMs = bestUtcMs ?? event.utcMs;
  const bestTimeCaption = timeFormat.isSameDay(viewUtcMs, event.utcMs)
    ? t('bestAt')
    : t('bestOn', { date: timeFormat.formatMonthDay(viewUtcMs) });

  const showEvent = (): void => {
    // Overlapping discs are not enlarged, so they are tiny in a wide view.
    if (event.kind === 'solarEclipse') void updateSettings(storage, { fovDeg: FOV_RANGE_DEG.min });
    openSky(viewUtcMs, event.object);
  };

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
      title={title}
      detail={isUnobservable ? t('events.notVisible') : detail}
      timeCaption={bestUtcMs === null ? undefined : bestTimeCaption}
      timeText={timeFormat.formatTime(viewUtcMs)}
      onPress={showEvent}
    >
      {event.kind === 'solarEclipse' && <EyeSafetyWarning />}
    </TonightRow>
  );
});

export const MonthSection = ({ month }: { month: CalendarMonth }): ReactElement => {
  const timeFormat = useTimeFormat();
  return (
    <View className="pb-5">
      <Section title={timeFormat.formatMonthYear(month.utcMs)}>
        {month.entries.map((entry) => (
          <EventRow
            key={`${entry.event.kind}:${entry.event.utcMs}`}
            {...entry}
            timeFormat={timeFormat}
          />
        ))}
      </Section>
    </View>
  );
};
