import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
  onDismiss?: () => void;
}

/** A pill with a message. Its actions follow the message, or wrap below a long one. */
export const Notice = ({ message, icon, actions = [], onDismiss }: NoticeProps): ReactElement => {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="w-full max-w-2xl flex-row items-center gap-2 self-center rounded-3xl border border-hairline bg-surface/95 pl-4 pr-1"
    >
      {icon && <Icon name={icon} color="warning" sizePt={20} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-4">
        <Typography variant="detail" className="shrink grow py-3">
          {message}
        </Typography>
        <View className="max-w-full flex-row flex-wrap gap-x-2">
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} className="justify-center pr-2" onPress={onPress}>
              <Typography variant="label" color="accent">
                {label}
              </Typography>
            </Touchable>
          ))}
        </View>
      </View>
      {onDismiss && <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />}
    </View>
  );
};
