import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { previewTimeZone } from '@/helpers/placeForm';
import { formatTimeZone } from '@/helpers/placeTimeZone';
import { usePlaceForm } from '@/hooks/usePlaceForm';

export const TimeZoneField = (): ReactElement => {
  const { t } = useTranslation('places');
  const timeZone = useWatch({ control: usePlaceForm().control, compute: previewTimeZone });
  const valueText = timeZone ? formatTimeZone(timeZone) : t('timeZones.automatic');
  return (
    <View className="gap-1.5">
      <Typography aria-hidden variant="label" color="muted" className="px-1">
        {t('form.timeZone')}
      </Typography>
      <Touchable
        aria-label={t('form.timeZoneValue', { timeZone: valueText })}
        className="flex-row items-center gap-2 rounded-lg border border-outline bg-input py-3 pl-4 pr-3"
        onPress={() => router.navigate('/place/time-zone')}
      >
        <Typography className="flex-1">{valueText}</Typography>
        <Icon name="chevron-right" />
      </Touchable>
    </View>
  );
};
