import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changeDateTime } from '@/actions/time';
import { Grid } from '@/components/Grid';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { type DateTimeField, getDateTimeFields } from '@/helpers/timeSteps';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { DayPanel, MonthPanel, YearPanel } from './DatePanels';
import { formatMinute, HourPanel, MinutePanel } from './TimePanels';

const PANELS = {
  year: YearPanel,
  monthIndex: MonthPanel,
  day: DayPanel,
  hour: HourPanel,
  minute: MinutePanel,
};
const FIELDS = Object.keys(PANELS) as DateTimeField[];

interface DateTimePickerProps {
  utcMs: number;
  activeField: DateTimeField;
  onActivateField: (field: DateTimeField) => void;
}

/**
 * Drawn from views, because the system's picker cannot be made purely red. Each choice changes
 * the sky at once, and opens the next field.
 */
export const DateTimePicker = ({
  utcMs,
  activeField,
  onActivateField,
}: DateTimePickerProps): ReactElement => {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const { timeZone } = useObserver();
  const { formatMonth, formatHour } = useTimeFormat();
  const fields = getDateTimeFields(utcMs, timeZone);
  const valueTexts: Record<DateTimeField, string> = {
    year: String(fields.year),
    monthIndex: formatMonth(utcMs),
    day: String(fields.day),
    hour: formatHour(utcMs),
    minute: formatMinute(fields.minute),
  };
  const Panel = PANELS[activeField];

  const changeValue = (value: number): void =>
    changeDateTime(clock, { [activeField]: value }, timeZone);

  const confirmValue = (value: number): void => {
    changeValue(value);
    onActivateField(FIELDS[FIELDS.indexOf(activeField) + 1] ?? activeField);
  };

  return (
    <View className="gap-2">
      <Grid role="tablist" columnCount={FIELDS.length} hasGaps={false}>
        {FIELDS.map((field) => {
          const label = t(`picker.fields.${field}`);
          const isActive = field === activeField;
          return (
            <View
              key={field}
              className={isActive ? 'border-b-2 border-accent' : 'border-b border-hairline'}
            >
              <Touchable
                role="tab"
                aria-selected={isActive}
                aria-label={t('picker.fieldValue', { field: label, value: valueTexts[field] })}
                className="items-center"
                onPress={() => onActivateField(field)}
              >
                <Typography variant="caption" color="muted">
                  {label}
                </Typography>
                <Typography variant="emphasis" color={isActive ? 'accent' : 'foreground'}>
                  {valueTexts[field]}
                </Typography>
              </Touchable>
            </View>
          );
        })}
      </Grid>
      {/* Every panel has the height of a five-week month, so the tabs stay under the finger. */}
      <View className="min-h-60 justify-center gap-2">
        <Panel fields={fields} onChange={changeValue} onConfirm={confirmValue} />
      </View>
    </View>
  );
};
