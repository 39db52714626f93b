import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { stepMinutes } from '@/actions/time';
import { Button } from '@/components/Button';
import { Grid } from '@/components/Grid';
import { HOUR_MS } from '@/helpers/timeUnits';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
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

export const MinutePanel = ({ fields: { minute }, onConfirm }: PanelProps): ReactElement => {
  const { t } = useTranslation('time');
  const { clock } = useServices();
  const { timeZone } = useObserver();
  return (
    <>
      <OptionGrid
        label={t('picker.fields.minute')}
        columnCount={4}
        values={listRange(0, 55, 5)}
        selectedValue={minute}
        formatValue={formatMinute}
        onSelect={onConfirm}
      />
      <Grid columnCount={2}>
        <Button
          variant="secondary"
          label={t('picker.previousMinute')}
          onPress={() => stepMinutes(clock, -1, timeZone)}
        />
        <Button
          variant="secondary"
          label={t('picker.nextMinute')}
          onPress={() => stepMinutes(clock, 1, timeZone)}
        />
      </Grid>
    </>
  );
};
