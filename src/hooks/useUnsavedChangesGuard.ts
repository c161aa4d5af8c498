import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';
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
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({data: {action}}) => {
    if (!isSaved.current) {
      const isDiscarded = await confirm({
        title: t('common.discardTitle'),
        text: t('common.discardText'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      });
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
