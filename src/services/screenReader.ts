import type { View } from 'react-native';

export interface ScreenReader {
  /** Moves the screen reader's focus to `view`. */
  moveFocus(view: View): void;
}
