import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

const subscribeToAppState = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

export const useAppState = (): AppStateStatus =>
  useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
