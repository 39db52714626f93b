import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak each new `message`. `aria-live` on a view cannot: iOS has no live
 * regions, and on Android view flattening moves the text out of the region.
 */
export const useAnnouncement = (message: string): void =>
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
