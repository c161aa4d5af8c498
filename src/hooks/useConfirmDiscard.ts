import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): (title?: string) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return (title = t('common.discardTitle')) =>
    confirm({
      title,
      text: t('common.discardText'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });
}
