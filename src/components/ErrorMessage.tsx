import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Typography } from './Typography';

/** The icon tells an error from a hint in night mode, where both are red. */
export const ErrorMessage = ({ message }: { message: string }): ReactElement => {
  useAnnouncement(message);
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" color="error" sizePt={18} />
      <Typography variant="detail" color="error" className="flex-1">
        {message}
      </Typography>
    </View>
  );
};
