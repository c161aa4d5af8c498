import {useSyncExternalStore} from 'react';

let openSheetCount = 0;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function changeOpenSheetCount(delta: number): void {
  openSheetCount += delta;
  listeners.forEach(listener => listener());
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  changeOpenSheetCount(1);
  return () => changeOpenSheetCount(-1);
}

export function useHasOpenSheet(): boolean {
  return useSyncExternalStore(subscribe, () => openSheetCount > 0);
}
