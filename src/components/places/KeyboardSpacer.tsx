import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const BOTTOM_MARGIN_PT = 16;

/** Ends a list, so that its last row can scroll above the keyboard. */
export const KeyboardSpacer = (): ReactElement => {
  const keyboardHeightPt = useKeyboardState((keyboard) => keyboard.height);
  return <View style={{ height: keyboardHeightPt + BOTTOM_MARGIN_PT }} />;
};
