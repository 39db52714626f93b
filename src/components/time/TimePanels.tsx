import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HOUR_MS } from '@/helpers/timeUnits';
import { useZoneFormat } from '@/hooks/useTimeFormat';

import { listRange, OptionGrid, type PanelProps } from './OptionGrid';

export const formatMinute = (minute: number): string => String(minute).padStart(2, '0');

export const HourPanel = ({ fields, onConfirm }: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const { formatHour } = useZoneFormat('UTC');
  return (
    <OptionGrid
      label={t('picker.fields.hour')}
      columnCount={6}
      values={listRange(0, 23)}
      selectedValue={fields.hour}
      formatValue={(hour) => formatHour(hour * HOUR_MS)}
      onSelect={onConfirm}
    />
  );
};

export const MinutePanel = ({
  fields: { minute },
  onChange,
  onConfirm,
}: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const firstMinute = minute - (minute % 10);
  return (
    <>
      <View className="rounded-lg bg-surface">
        <OptionGrid
          label={t('picker.tensOfMinutes')}
          columnCount={6}
          values={listRange(0, 50, 10)}
          selectedValue={firstMinute}
          formatValue={formatMinute}
          formatName={(value) => t('picker.minutesFrom', { minute: value })}
          onSelect={onChange}
        />
      </View>
      <OptionGrid
        label={t('picker.fields.minute')}
        columnCount={5}
        values={listRange(firstMinute, firstMinute + 9)}
        selectedValue={minute}
        formatValue={formatMinute}
        onSelect={onConfirm}
      />
    </>
  );
};
