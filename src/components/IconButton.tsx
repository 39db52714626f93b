import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'className'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
}

/** An icon with no background, for headers and rows. */
export const IconButton = ({
  icon,
  label,
  color,
  ...touchableProps
}: IconButtonProps): ReactElement => (
  <Touchable aria-label={label} className="items-center justify-center" {...touchableProps}>
    <Icon name={icon} color={color} />
  </Touchable>
);
