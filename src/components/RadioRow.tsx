import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from './ListRow';

interface RadioRowProps extends Omit<ComponentProps<typeof ListRow>, 'icon' | 'iconColor'> {
  isChecked: boolean;
}

/** One choice of a list. */
export const RadioRow = ({ isChecked, ...rowProps }: RadioRowProps): ReactElement => (
  <ListRow
    role="radio"
    aria-checked={isChecked}
    icon={isChecked ? 'check-circle' : 'circle-outline'}
    iconColor={isChecked ? 'accent' : 'muted'}
    {...rowProps}
  />
);
