import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { resetSettings } from '@/actions/settings';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { ExtraLayersSection } from '@/components/settings/ExtraLayersSection';
import { NightSection } from '@/components/settings/NightSection';
import { PointingSection } from '@/components/settings/PointingSection';
import { StarsSection } from '@/components/settings/StarsSection';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation(['settings', 'about', 'common']);
  const { storage } = useServices();
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const confirmReset = (): void => {
    setIsConfirmingReset(false);
    void resetSettings(storage);
  };

  return (
    <Screen title={t('common:tabs.settings')}>
      <ScrollContent>
        <NightSection />
        <StarsSection />
        <ExtraLayersSection />
        <PointingSection />
        <Card>
          <ListRow
            icon="information-outline"
            title={t('about:title')}
            trailing={<Icon name="chevron-right" />}
            className="min-h-14"
            onPress={() => router.navigate('/about')}
          />
          <Divider />
          <ListRow
            icon="restore"
            iconColor="error"
            title={t('reset.label')}
            className="min-h-14"
            onPress={() => setIsConfirmingReset(true)}
          />
        </Card>
      </ScrollContent>
      {isConfirmingReset && (
        <ConfirmDialog
          title={t('reset.title')}
          message={t(isNightMode ? 'reset.nightMessage' : 'reset.message')}
          confirmLabel={t('reset.confirm')}
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
};
