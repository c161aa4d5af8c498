import {useTranslation} from 'react-i18next';
import {MAX_FILE_BYTES} from '../../core/files/uploadThunks';
import {formatFileSize} from '../../domain/files';
import {ActionSheet} from '../layout/ActionSheet';
import type {FileUploads} from './useFileUploads';

interface FileSourceSheetProps {
  fileUploads: FileUploads;
  isOpen: boolean;
  onClose(): void;
}

/** Offers the photo library beside the file picker, which on iOS does not list photos. */
export function FileSourceSheet({fileUploads, isOpen, onClose}: FileSourceSheetProps) {
  const {t} = useTranslation();
  return (
    <ActionSheet
      title={t('files.upload')}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          label: t('files.chooseFiles'),
          hint: t('files.chooseFilesHint', {limit: formatFileSize(MAX_FILE_BYTES)}),
          icon: 'folder-outline',
          onPress: fileUploads.pickFiles,
        },
        {
          label: t('files.choosePhoto'),
          hint: t('files.choosePhotoHint'),
          icon: 'image-outline',
          onPress: fileUploads.pickPhoto,
        },
      ]}
    />
  );
}
