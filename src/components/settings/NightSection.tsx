import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { previewSettings, toggleNightMode, updateSettings } from '@/actions/settings';
import { Section } from '@/components/Section';
import { Slider } from '@/components/Slider';
import { Switch } from '@/components/Switch';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';
import { NIGHT_STRENGTH_RANGE } from '@/types/settings';

import { SettingBlock } from './SettingBlock';

export const NightSection = (): ReactElement => {
  const { t } = useTranslation('settings');
  const { storage } = useServices();
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  const strength = useSettingsStore((settings) => settings.nightStrength);
  return (
    <Section title={t('night.title')}>
      <Switch
        label={t('night.mode')}
        hint={t('night.modeHint')}
        isOn={isNightMode}
        onToggle={() => toggleNightMode(storage)}
      />
      <Divider />
      <SettingBlock>
        <Slider
          label={t('night.strength')}
          {...NIGHT_STRENGTH_RANGE}
          step={0.05}
          value={strength}
          valueText={t('night.strengthValue', { percent: Math.round(strength * 100) })}
          onChange={(nightStrength) => previewSettings({ nightStrength })}
          onRelease={(nightStrength) => updateSettings(storage, { nightStrength })}
        />
      </SettingBlock>
    </Section>
  );
};
