import Constants from 'expo-constants';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { Credit } from '@/components/settings/Credit';
import { CREDIT_LICENSES, type CreditName } from '@/components/settings/licenses';
import { LicenseText } from '@/components/settings/LicenseText';
import licenseTexts from '@/components/settings/licenseTexts.json';
import { Typography } from '@/components/Typography';

const CREDIT_NAMES = Object.keys(CREDIT_LICENSES) as CreditName[];

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation(['about', 'common']);
  return (
    <Screen title={t('title')} hasBackButton>
      <ScrollContent>
        <View className="items-center gap-1 pt-2">
          <Logo sizePt={72} />
          <Typography variant="title">{t('common:appName')}</Typography>
          <Typography variant="detail" color="muted">
            {t('version', { version: Constants.expoConfig?.version })}
          </Typography>
          <Typography variant="detail" className="max-w-sm pt-2 text-center">
            {t('privacy')}
          </Typography>
        </View>
        <Section title={t('sources')}>
          <Typography variant="detail" className="px-4 py-3">
            {t('modified')}
          </Typography>
          {CREDIT_NAMES.map((creditName) => (
            <Fragment key={creditName}>
              <Divider />
              <Credit creditName={creditName} />
            </Fragment>
          ))}
        </Section>
        <Section title={t('licenseTexts')}>
          {licenseTexts.map((license, index) => (
            <Fragment key={license.title}>
              {index > 0 && <Divider />}
              <LicenseText {...license} />
            </Fragment>
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
};
