import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export const AlignedChip = ({ onClear }: { onClear: () => void }): ReactElement => {
  const { t } = useTranslation('sensors');
  useAnnouncement(t('align.aligned'));
  return (
    <Touchable
      aria-label={t('align.clearChip')}
      className="justify-center self-center"
      onPress={onClear}
    >
      <View className="flex-row items-center rounded-xl bg-raised pr-2">
        <Chip label={t('align.aligned')} isActive />
        <Icon name="close" sizePt={16} />
      </View>
    </Touchable>
  );
};
