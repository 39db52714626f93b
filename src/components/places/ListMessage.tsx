import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Typography } from '@/components/Typography';

interface ListMessageProps extends PropsWithChildren {
  icon: IconName;
  title?: string;
  message: string;
}

/** Shown in place of the rows of an empty list. */
export const ListMessage = ({ icon, title, message, children }: ListMessageProps): ReactElement => (
  <View className="items-center gap-2 px-6 py-8">
    <Icon name={icon} sizePt={36} />
    {title !== undefined && (
      <Typography variant="emphasis" className="text-center">
        {title}
      </Typography>
    )}
    <Typography variant="detail" color="muted" className="max-w-xs text-center">
      {message}
    </Typography>
    {children}
  </View>
);
