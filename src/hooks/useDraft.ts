import {useMemo} from 'react';
import {draftCleared, draftSaved} from '../core/drafts/draftsSlice';
import {selectActiveBandId} from '../core/resources/resourceSelectors';
import {useAppStore} from './useStore';

export interface Draft<Value> {
  /** The stored value when the component mounted or key changed. */
  initialValue: Value | undefined;
  saveDraft(value: Value): void;
  clearDraft(): void;
}

/** Keeps unsaved input of the active band across restarts. Saving does not render the component. */
export function useDraft<Value>(key: string): Draft<Value> {
  const store = useAppStore();
  return useMemo(() => {
    const bandId = selectActiveBandId(store.getState());
    return {
      initialValue: store.getState().drafts.values[bandId]?.[key] as Value | undefined,
      saveDraft: value => store.dispatch(draftSaved({bandId, key, value})),
      clearDraft: () => store.dispatch(draftCleared({bandId, key})),
    };
  }, [key, store]);
}
