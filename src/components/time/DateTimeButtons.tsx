import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextStyle, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import type { DateTimeField } from '@/helpers/timeSteps';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const FIELD_CLASSES = 'justify-center rounded-lg border border-outline bg-input px-2';
/** Keeps the width steady during playback. */
const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface DateTimeButtonsProps {
  utcMs: number;
  onOpenPicker: (field: DateTimeField) => void;
}

/** The date and the time as fields. Each opens the picker. */
export const DateTimeButtons = ({ utcMs, onOpenPicker }: DateTimeButtonsProps): ReactElement => {
  const { t } = useTranslation('time');
  const { formatDate, formatTime } = useTimeFormat();
  const date = formatDate(utcMs);
  const time = formatTime(utcMs);
  return (
    <View className="flex-row flex-wrap gap-1">
      <Touchable
        aria-label={t('changeDate', { date })}
        className={FIELD_CLASSES}
        onPress={() => onOpenPicker('day')}
      >
        <Typography variant="label" style={TABULAR_DIGITS}>
          {date}
        </Typography>
      </Touchable>
      <Touchable
        aria-label={t('changeTime', { time })}
        className={FIELD_CLASSES}
        onPress={() => onOpenPicker('hour')}
      >
        <Typography variant="label" style={TABULAR_DIGITS}>
          {time}
        </Typography>
      </Touchable>
    </View>
  );
};
