import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The message itself opens the help, so that the banner fits one line on a small phone. */
export const CalibrationBanner = ({ onAlign }: { onAlign?: () => void }): ReactElement => {
  const { t } = useTranslation('sensors');
  useAnnouncement(t('needsCalibration'));
  return (
    <View
      role="alert"
      className="max-w-full flex-row self-center rounded-3xl border border-hairline bg-surface/95"
    >
      <Touchable
        accessibilityHint={t('opensHelp')}
        className="shrink flex-row items-center gap-2 px-3 py-1"
        onPress={() => router.navigate('/calibration')}
      >
        <Icon name="compass-outline" color="warning" sizePt={20} />
        <Typography variant="detail" className="shrink">
          {t('needsCalibration')}
        </Typography>
        <Icon name="help-circle-outline" sizePt={18} />
      </Touchable>
      {onAlign && (
        <Touchable className="justify-center border-l border-hairline px-3" onPress={onAlign}>
          <Typography variant="label" color="accent">
            {t('align.action')}
          </Typography>
        </Touchable>
      )}
    </View>
  );
};
