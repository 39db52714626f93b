import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadSkyData } from '@/actions/skyData';
import { Button } from '@/components/Button';
import { StarField } from '@/components/loading/StarField';
import { Logo } from '@/components/Logo';
import { Typography } from '@/components/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useSkyDataStore } from '@/stores/skyData.store';

export const LoadingScreen = (): ReactElement => {
  const { t } = useTranslation(['loading', 'common']);
  const { assets } = useServices();
  const stage = useSkyDataStore((skyData) => skyData.stage);
  const percent = useSkyDataStore((skyData) => Math.round(skyData.progress * 100));
  useAnnouncement(t(stage));

  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-input p-8">
      <StarField />
      <Logo sizePt={112} />
      <Typography variant="title">{t('common:appName')}</Typography>
      <View className="min-h-24 w-full max-w-60 gap-3 pt-6">
        {stage !== 'failed' && (
          <View
            accessible
            role="progressbar"
            aria-label={t(stage)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1 overflow-hidden rounded-full bg-raised"
          >
            <View className="h-1 bg-accent" style={{ width: `${percent}%` }} />
          </View>
        )}
        <Typography color={stage === 'failed' ? 'error' : 'muted'} className="text-center">
          {t(stage)}
        </Typography>
        {stage === 'failed' && (
          <Button
            icon="refresh"
            label={t('common:retry')}
            onPress={() => void loadSkyData(assets)}
          />
        )}
      </View>
    </View>
  );
};
