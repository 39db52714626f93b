import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const Card = ({ className = '', ...viewProps }: ViewProps): ReactElement => (
  <View
    className={`overflow-hidden rounded-xl border border-hairline bg-surface ${className}`}
    {...viewProps}
  />
);
