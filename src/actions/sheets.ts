import { type SheetName, useSheetStore } from '@/stores/sheet.store';

/** Opens a sheet of the Sky tab, replacing the one that is open. */
export const openSheet = (name: SheetName): void => useSheetStore.setState({ openSheetName: name });

/** Does nothing if another sheet has already replaced `name`. */
export const closeSheet = (name: SheetName): void => {
  if (useSheetStore.getState().openSheetName === name) {
    useSheetStore.setState({ openSheetName: null });
  }
};
