import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const VARIANT_CLASSES = {
  primary: 'bg-primary',
  secondary: 'bg-raised',
  destructive: 'bg-destructive',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_CLASSES;
}

export const Button = ({
  label,
  icon,
  variant = 'primary',
  className = '',
  ...touchableProps
}: ButtonProps): ReactElement => (
  <Touchable
    className={`flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 ${VARIANT_CLASSES[variant]} ${className}`}
    {...touchableProps}
  >
    {icon && <Icon name={icon} color="foreground" sizePt={18} />}
    <Typography variant="label" className="shrink text-center">
      {label}
    </Typography>
  </Touchable>
);
