import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Typography } from '@/components/Typography';

export const EyeSafetyWarning = (): ReactElement => {
  const { t } = useTranslation('object');
  return (
    <View className="flex-row gap-2">
      <Icon name="alert-outline" color="warning" sizePt={18} />
      <Typography variant="detail" color="warning" className="flex-1">
        {t('eyeSafety')}
      </Typography>
    </View>
  );
};
