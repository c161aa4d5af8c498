import {useTranslation} from 'react-i18next';
import {showErrorToast, useConfirm, useDevice} from '../../hooks';
import type {PickedFile} from '../../services/device/types';

/** Returns a function that picks a photo. When access is denied, it offers the system's settings. */
export function usePhotoPicker(): (options?: {
  squareSizePx?: number;
}) => Promise<PickedFile | undefined> {
  const {t} = useTranslation();
  const {photoPicker, appLifecycle} = useDevice();
  const confirm = useConfirm();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('files.photosDeniedTitle'),
      text: t('files.photosDeniedText'),
      confirmLabel: t('common.openSettings'),
      isDestructive: false,
    });
    if (isConfirmed) {
      await appLifecycle.openSettings();
    }
  }

  return async function pickPhoto(options = {}) {
    try {
      const result = await photoPicker.pickPhoto(options);
      if (result.status === 'denied') {
        await offerSettings();
      }
      return result.status === 'picked' ? result.file : undefined;
    } catch (error) {
      showErrorToast(error);
      return undefined;
    }
  };
}
