import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { updateSettings } from '@/actions/settings';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RadioGroup } from '@/components/RadioGroup';
import { Section } from '@/components/Section';
import { useServices } from '@/hooks/useServices';
import { SMOOTHING_LEVELS } from '@/storage/settingsDocument';
import { useSettingsStore } from '@/stores/settings.store';

import { SettingBlock } from './SettingBlock';

export const PointingSection = (): ReactElement => {
  const { t } = useTranslation('settings');
  const { storage } = useServices();
  const level = useSettingsStore((settings) => settings.smoothing);
  return (
    <Section title={t('sensors.title')}>
      <SettingBlock hint={t('sensors.smoothingHint')}>
        <RadioGroup
          label={t('sensors.smoothing')}
          options={SMOOTHING_LEVELS}
          getOptionLabel={(option) => t(`sensors.${option}`)}
          value={level}
          onChange={(smoothing) => updateSettings(storage, { smoothing })}
        />
      </SettingBlock>
      <Divider />
      <ListRow
        icon="compass-outline"
        title={t('sensors.calibrationHelp')}
        trailing={<Icon name="chevron-right" />}
        className="min-h-14"
        onPress={() => router.navigate('/calibration')}
      />
    </Section>
  );
};
