import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/Typography';

/** Gives a slider or a radio group the margins of a row, and an optional hint below it. */
export const SettingBlock = ({
  hint,
  children,
}: PropsWithChildren<{ hint?: string }>): ReactElement => (
  <View className="px-4 pb-1 pt-3">
    {children}
    {hint !== undefined && (
      <Typography variant="detail" color="muted" className="pb-2">
        {hint}
      </Typography>
    )}
  </View>
);
