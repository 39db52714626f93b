import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  sizePt?: number;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = ({ name, color = 'muted', sizePt = 22 }: IconProps): ReactElement => {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={sizePt} color={palette[color]} />;
};
