import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** Lays out floating controls. Touches between them reach whatever is behind. */
export const PassThroughView = ({ style, ...viewProps }: ViewProps): ReactElement => (
  <View style={[styles.passThrough, style]} {...viewProps} />
);
