import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { toggleExtraLayer } from '@/actions/settings';
import { Section } from '@/components/Section';
import { Switch } from '@/components/Switch';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';
import { EXTRA_LAYER_NAMES } from '@/types/settings';

export const ExtraLayersSection = (): ReactElement => {
  const { t } = useTranslation('settings');
  const { storage } = useServices();
  const extraLayers = useSettingsStore((settings) => settings.extraLayers);
  return (
    <Section title={t('extraLayers.title')}>
      {EXTRA_LAYER_NAMES.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Switch
            label={t(`extraLayers.${name}.label`)}
            hint={t(`extraLayers.${name}.hint`)}
            isOn={extraLayers[name]}
            onToggle={() => toggleExtraLayer(storage, name)}
          />
        </Fragment>
      ))}
    </Section>
  );
};
