import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Typography } from './Typography';

/** A card under a grey heading. */
export const Section = ({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement => (
  <View className="gap-2">
    <Typography role="heading" variant="label" color="muted" className="px-1">
      {title}
    </Typography>
    <Card>{children}</Card>
  </View>
);
