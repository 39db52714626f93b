import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LOGO_SVG } from '@/theme/logoSvg';
import { usePalette } from '@/theme/usePalette';

export const Logo = ({ sizePt }: { sizePt: number }): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t('logo')}>
      <SvgXml xml={LOGO_SVG} width={sizePt} height={sizePt} color={palette.foreground} />
    </View>
  );
};
