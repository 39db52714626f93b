import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openSheet } from '@/actions/sheets';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { FigureEight } from '@/components/sensors/FigureEight';
import { Typography } from '@/components/Typography';

const DISTURBANCES = [
  { name: 'magnets', icon: 'magnet' },
  { name: 'steel', icon: 'car-outline' },
  { name: 'electronics', icon: 'power-plug-outline' },
] as const;

const openAlignSheet = (): void => {
  router.dismissTo('/');
  openSheet('align');
};

export const CalibrationScreen = (): ReactElement => {
  const { t } = useTranslation('sensors', { keyPrefix: 'calibration' });
  return (
    <Screen title={t('title')} hasBackButton>
      <ScrollContent>
        <Section title={t('movement.title')}>
          <View className="gap-3 p-4">
            <FigureEight />
            {t('movement.steps', { returnObjects: true }).map((step, index) => (
              <View key={step} className="flex-row gap-3">
                <Typography variant="emphasis" color="accent" className="min-w-5 text-center">
                  {index + 1}
                </Typography>
                <Typography className="flex-1">{step}</Typography>
              </View>
            ))}
          </View>
        </Section>
        <Section title={t('align.title')}>
          <View className="gap-3 p-4">
            <Typography>{t('align.description')}</Typography>
            <Button icon="crosshairs" label={t('align.action')} onPress={openAlignSheet} />
          </View>
        </Section>
        <Section title={t('disturbances.title')}>
          <View className="gap-3 p-4">
            {DISTURBANCES.map(({ name, icon }) => (
              <View key={name} className="flex-row gap-3">
                <Icon name={icon} />
                <Typography className="flex-1">{t(`disturbances.${name}`)}</Typography>
              </View>
            ))}
          </View>
        </Section>
      </ScrollContent>
    </Screen>
  );
};
