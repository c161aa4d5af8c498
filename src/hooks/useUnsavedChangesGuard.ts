import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/**
 * Asks before the screen closes while hasChanges is true, and calls onDiscard if the user discards them.
 * Call the returned function after a save, before navigating away.
 */
export function useUnsavedChangesGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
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

  return function markSaved() {
    isSaved.current = true;
  };
}
