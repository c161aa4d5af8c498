import {useTranslation} from 'react-i18next';
import {selectCanDeleteFile} from '../../core/files/fileSelectors';
import {useAppSelector, useOnlineOnlyAction} from '../../hooks';
import type {FileItem} from '../../services/api';
import {ActionSheet} from '../layout/ActionSheet';
import {useFileActions} from './useFileActions';

export interface FileMenu {
  /** Stays set while the sheet closes. */
  file: FileItem;
  isOpen: boolean;
}

interface FileMenuSheetProps extends FileMenu {
  onClose(): void;
  onDeleted?(): void;
}

export function FileMenuSheet({file, isOpen, onClose, onDeleted}: FileMenuSheetProps) {
  const {t} = useTranslation();
  const {saveFile, shareFile, confirmAndDelete} = useFileActions();
  const canDelete = useAppSelector(state => selectCanDeleteFile(state, file));
  const onlineOnly = useOnlineOnlyAction();
  return (
    <ActionSheet
      title={file.name}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {label: t('files.save'), icon: 'tray-arrow-down', onPress: () => saveFile(file)},
        {label: t('common.share'), icon: 'share-variant-outline', onPress: () => shareFile(file)},
        canDelete && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          ...onlineOnly,
          onPress: async () => (await confirmAndDelete(file)) && onDeleted?.(),
        },
      ]}
    />
  );
}
