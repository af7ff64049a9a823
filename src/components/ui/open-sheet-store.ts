import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** A sheet is not a native modal, so a screen must hide itself from screen readers while one is open. */
export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
