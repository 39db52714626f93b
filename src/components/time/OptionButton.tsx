import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from '@/components/Touchable';
import { Typography } from '@/components/Typography';

interface OptionButtonProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  label: string;
  isSelected: boolean;
  textVariant?: 'label' | 'caption';
}

/** One option of a radio group. The selected one has a border, so the state needs no hue. */
export const OptionButton = ({
  label,
  isSelected,
  textVariant = 'label',
  ...touchableProps
}: OptionButtonProps): ReactElement => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    className={`grow items-center justify-center rounded-lg border ${isSelected ? 'border-accent bg-primary' : 'border-primary/0 bg-primary/0'}`}
    {...touchableProps}
  >
    <Typography variant={textVariant} className="text-center">
      {label}
    </Typography>
  </Touchable>
);
