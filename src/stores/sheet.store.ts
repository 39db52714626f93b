import { create } from 'zustand';

export type SheetName =
  'object' | 'search' | 'time' | 'locationPermission' | 'placePicker' | 'align' | 'identify';

interface SheetStore {
  /** The Sky tab shows one sheet at a time. */
  openSheetName: SheetName | null;
}

export const useSheetStore = create<SheetStore>(() => ({ openSheetName: null }));
