import { useSheetStore } from '@/stores/sheet.store';
import { useViewStore } from '@/stores/view.store';
import type { SkyObject } from '@/types/catalog';

import { closeSheet, openSheet } from './sheets';

/** Marks `object` and opens its sheet. */
export const selectObject = (object: SkyObject): void => {
  useViewStore.setState({ selectedObject: object });
  openSheet('object');
};

/** Marks `object` and turns the view to it, which pauses sensor tracking. */
export const slewToObject = (object: SkyObject): void =>
  useViewStore.setState({ selectedObject: object, slewTarget: object, isTrackingPaused: true });

export const clearSlewTarget = (): void => useViewStore.setState({ slewTarget: null });

export const clearSelection = (): void => {
  closeSheet('object');
  useViewStore.setState({ selectedObject: null });
};

/** Closes any sheet and drops the selection. */
export const resetView = (): void => {
  useSheetStore.setState(useSheetStore.getInitialState());
  useViewStore.setState(useViewStore.getInitialState());
};
