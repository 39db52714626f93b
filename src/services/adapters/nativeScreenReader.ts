import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../screenReader';

export const nativeScreenReader: ScreenReader = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
