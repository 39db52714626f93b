import { type ReactElement, useEffect } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast } from '@/actions/toast';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import { useToastStore } from '@/stores/toast.store';

import { Notice } from './Notice';
import { PassThroughView } from './PassThroughView';

const DISPLAY_MS = 5000;
const DISPLAY_WITH_ACTION_MS = 10_000;

export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  const bottom = Math.max(useSafeAreaInsets().bottom, useTabBarInsets().bottom);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(dismissToast, toast.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  const handleAction = (): void => {
    dismissToast();
    action?.onPress();
  };

  return (
    <Portal>
      <PassThroughView className="absolute inset-x-0 p-3" style={{ bottom }}>
        <Notice
          message={message}
          actions={action && [{ label: action.label, onPress: handleAction }]}
          onDismiss={dismissToast}
        />
      </PassThroughView>
    </Portal>
  );
};
