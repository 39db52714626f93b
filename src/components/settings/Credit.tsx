import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { showToast } from '@/actions/toast';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

import { CREDIT_LICENSES, type CreditName } from './licenses';

/** The sources of one kind of bundled material, with links to their licenses. */
export const Credit = ({ creditName }: { creditName: CreditName }): ReactElement => {
  const { t } = useTranslation('about');
  const licenses = CREDIT_LICENSES[creditName];

  const openLicense = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() => showToast({ message: t('linkFailed', { url }) }));

  return (
    <View className={`px-4 pt-3 ${licenses.length > 0 ? 'pb-0.5' : 'pb-3'}`}>
      <Typography role="heading" variant="emphasis">
        {t(`credits.${creditName}.title`)}
      </Typography>
      <Typography variant="detail" color="muted">
        {t(`credits.${creditName}.text`)}
      </Typography>
      <View className="flex-row flex-wrap gap-x-4">
        {licenses.map(({ name, url }) => (
          <Touchable
            key={name}
            role="link"
            className="max-w-full flex-row items-center gap-1"
            onPress={() => openLicense(url)}
          >
            <Typography variant="label" color="accent" className="shrink">
              {name}
            </Typography>
            <Icon name="open-in-new" color="accent" sizePt={14} />
          </Touchable>
        ))}
      </View>
    </View>
  );
};
