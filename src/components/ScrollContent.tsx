import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useScrollProps } from '@/hooks/useScrollProps';

/** The scrolling body of a `Screen`, with its margins and the gap between sections. */
export const ScrollContent = ({ children }: PropsWithChildren): ReactElement => (
  <ScrollView contentContainerClassName="gap-5 px-4 pb-8 pt-1" {...useScrollProps()}>
    {children}
  </ScrollView>
);
