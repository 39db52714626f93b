import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '@/components/Typography';
import { countDaysInMonth, YEAR_RANGE } from '@/helpers/timeSteps';
import { useClockPreferences } from '@/hooks/useClockPreferences';
import { useZoneFormat } from '@/hooks/useTimeFormat';

import { listRange, OptionGrid, type PanelProps } from './OptionGrid';

const DAYS_PER_WEEK = 7;
const MONDAY_INDEX = 1;
/** Seven weekday names fit a 360 pt screen up to this text size. */
const MAX_WEEKDAY_FONT_SCALE = 1.5;

export const YearPanel = ({ fields: { year }, onChange, onConfirm }: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const decade = year - (year % 10);
  return (
    <>
      <View className="rounded-lg bg-surface">
        <OptionGrid
          label={t('picker.decade')}
          columnCount={7}
          values={listRange(YEAR_RANGE.min, YEAR_RANGE.max, 10)}
          selectedValue={decade}
          textVariant="caption"
          formatValue={(value) => t('picker.decadeName', { year: value })}
          onSelect={(value) => onChange(Math.min(value + (year % 10), YEAR_RANGE.max))}
        />
      </View>
      <View className="grow">
        <OptionGrid
          label={t('picker.fields.year')}
          columnCount={5}
          values={listRange(decade, Math.min(decade + 9, YEAR_RANGE.max))}
          selectedValue={year}
          onSelect={onConfirm}
        />
      </View>
    </>
  );
};

export const MonthPanel = ({ fields, onConfirm }: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const { formatMonth } = useZoneFormat('UTC');
  return (
    <OptionGrid
      label={t('picker.fields.monthIndex')}
      columnCount={3}
      values={listRange(0, 11)}
      selectedValue={fields.monthIndex}
      formatValue={(monthIndex) => formatMonth(Date.UTC(fields.year, monthIndex))}
      onSelect={onConfirm}
    />
  );
};

export const DayPanel = ({
  fields: { year, monthIndex, day },
  onConfirm,
}: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const { formatWeekday } = useZoneFormat('UTC');
  const { firstWeekdayIndex = MONDAY_INDEX } = useClockPreferences();
  const monthStartWeekdayIndex = new Date(Date.UTC(year, monthIndex, 1)).getUTCDay();
  const leadingCellCount =
    (monthStartWeekdayIndex - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return (
    <View className="grow gap-1">
      <View aria-hidden className="flex-row">
        {listRange(1, DAYS_PER_WEEK).map((columnNumber) => (
          <Typography
            key={columnNumber}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(Date.UTC(year, monthIndex, columnNumber - leadingCellCount))}
          </Typography>
        ))}
      </View>
      <OptionGrid
        label={t('picker.fields.day')}
        columnCount={DAYS_PER_WEEK}
        hasFixedColumns
        leadingCellCount={leadingCellCount}
        values={listRange(1, countDaysInMonth(year, monthIndex))}
        selectedValue={day}
        onSelect={onConfirm}
      />
    </View>
  );
};
