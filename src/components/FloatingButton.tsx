import type { ReactElement } from 'react';

import { Touchable, type TouchableProps } from './Touchable';

interface FloatingButtonProps extends Omit<TouchableProps, 'className'> {
  /** The accessible name. */
  label: string;
}

/** A round, translucent button over the sky. Its child is an icon. */
export const FloatingButton = ({ label, ...touchableProps }: FloatingButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    className="h-12 w-12 items-center justify-center rounded-full border border-hairline bg-surface/90"
    {...touchableProps}
  />
);
