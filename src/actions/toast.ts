import { type Toast, useToastStore } from '@/stores/toast.store';

export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const dismissToast = (): void => useToastStore.setState({ toast: null });
