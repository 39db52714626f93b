import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from './Typography';

interface ChipProps {
  label: string;
  /** The dot is filled when active and hollow otherwise, so the state needs no hue. */
  isActive: boolean;
}

export const Chip = ({ label, isActive }: ChipProps): ReactElement => (
  <View className="flex-row items-center gap-1.5 rounded-xl bg-raised px-2.5 py-1">
    <Typography variant="caption">{label}</Typography>
    <View
      className={`h-2 w-2 rounded-full border ${isActive ? 'border-accent bg-accent' : 'border-muted bg-raised'}`}
    />
  </View>
);
