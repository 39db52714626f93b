import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  spokenTitle?: string;
  action?: ReactNode;
  titleRef: Ref<View>;
  onClose: () => void;
}

export const SheetHeader = ({
  title,
  subtitle,
  spokenTitle,
  action,
  titleRef,
  onClose,
}: SheetHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pb-2 pl-4 pr-1 pt-4">
      <View
        ref={titleRef}
        accessible
        aria-label={spokenTitle}
        tabIndex={-1}
        className="flex-1 outline-none"
      >
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="detail" color="muted">
            {subtitle}
          </Typography>
        )}
      </View>
      {action}
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
};
