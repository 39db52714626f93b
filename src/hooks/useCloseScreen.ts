import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Goes back in an effect: a double tap then closes only one screen, and a guard against leaving
 * can turn itself off first by reading `isClosing`.
 */
export const useCloseScreen = (): { isClosing: boolean; closeScreen: () => void } => {
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    router.back();
  }, [isClosing]);

  return { isClosing, closeScreen: () => setIsClosing(true) };
};
