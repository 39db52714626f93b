import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { previewSettings, updateSettings } from '@/actions/settings';
import { RadioGroup } from '@/components/RadioGroup';
import { Section } from '@/components/Section';
import { Slider } from '@/components/Slider';
import { formatMagnitude } from '@/helpers/angleFormat';
import { useServices } from '@/hooks/useServices';
import { LABEL_DENSITIES } from '@/storage/settingsDocument';
import { useSettingsStore } from '@/stores/settings.store';
import { MAG_LIMIT_RANGE } from '@/types/settings';

import { SettingBlock } from './SettingBlock';

export const StarsSection = (): ReactElement => {
  const { t } = useTranslation('settings');
  const { storage } = useServices();
  const density = useSettingsStore((settings) => settings.labelDensity);
  const limit = useSettingsStore((settings) => settings.magLimit);
  return (
    <Section title={t('stars.title')}>
      <SettingBlock>
        <RadioGroup
          label={t('stars.labelDensity')}
          options={LABEL_DENSITIES}
          getOptionLabel={(option) => t(`stars.${option}`)}
          value={density}
          onChange={(labelDensity) => updateSettings(storage, { labelDensity })}
        />
      </SettingBlock>
      <Divider />
      <SettingBlock hint={t('stars.magLimitHint')}>
        <Slider
          label={t('stars.magLimit')}
          {...MAG_LIMIT_RANGE}
          step={0.1}
          value={limit}
          valueText={formatMagnitude(limit)}
          onChange={(magLimit) => previewSettings({ magLimit })}
          onRelease={(magLimit) => updateSettings(storage, { magLimit })}
        />
      </SettingBlock>
    </Section>
  );
};
