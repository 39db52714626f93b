import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Shown at the end of the row. It must not be a control of its own. */
  trailing?: ReactNode;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  className = '',
  ...touchableProps
}: ListRowProps): ReactElement => (
  <Touchable className={`flex-row items-center gap-3 px-4 py-2.5 ${className}`} {...touchableProps}>
    {icon && <Icon name={icon} color={iconColor} />}
    <View className="flex-1">
      <Typography variant="emphasis">{title}</Typography>
      {subtitle !== undefined && (
        <Typography variant="detail" color="muted">
          {subtitle}
        </Typography>
      )}
    </View>
    {trailing}
  </Touchable>
);
