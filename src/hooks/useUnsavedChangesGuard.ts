import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './useConfirmDiscard';
import {useGoBack} from './useGoBack';

interface UnsavedChangesGuard {
  /** Lets the screen close without asking. Call it after a save, before navigating away. */
  markSaved(): void;
  /** Calls markSaved and goes back. */
  closeEditor(): void;
}

/** Asks before the screen closes while hasChanges is true, and calls onDiscard if the user discards them. */
export function useUnsavedChangesGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const goBack = useGoBack();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data: {action}}) => {
    if (!isSaved.current) {
      const isDiscarded = await confirmDiscard();
      if (!isDiscarded) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(action);
  });

  function markSaved() {
    isSaved.current = true;
  }

  return {
    markSaved,
    closeEditor() {
      markSaved();
      goBack();
    },
  };
}
