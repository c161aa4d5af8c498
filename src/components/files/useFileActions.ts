import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {getFileSource, loadDownload} from '../../core/files/downloadThunks';
import {deleteFile} from '../../core/files/uploadThunks';
import {isInlineImage} from '../../domain/files';
import {showErrorToast, showToast, useAppDispatch, useConfirm, useDevice} from '../../hooks';
import type {FileItem} from '../../services/api';
import type {LocalFile} from '../../services/device/fileTypes';

/** Each action shows its own failure. */
export interface FileActions {
  openFile(file: FileItem): Promise<void>;
  saveFile(file: FileItem): Promise<void>;
  shareFile(file: FileItem): Promise<void>;
  /** Resolves with whether the file was deleted. */
  confirmAndDelete(file: FileItem): Promise<boolean>;
}

export function useFileActions(): FileActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {fileViewer} = useDevice();

  /** Downloads file and calls present, unless the user has left the screen in the meantime. */
  async function presentFile(file: FileItem, present: (localFile: LocalFile) => Promise<void>) {
    try {
      const uri = await dispatch(loadDownload(getFileSource(file)));
      if (navigation.isFocused()) {
        await present({uri, name: file.name, mime: file.mime});
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    async openFile(file) {
      if (isInlineImage(file.mime)) {
        navigation.navigate('ImagePreview', {fileId: file.id});
        return;
      }
      await presentFile(file, async localFile => {
        if (!(await fileViewer.openFile(localFile))) {
          showToast(t('files.noViewer'));
        }
      });
    },
    saveFile: file =>
      presentFile(file, async localFile => {
        if (await fileViewer.saveFile(localFile)) {
          showToast(t('files.saved'));
        }
      }),
    shareFile: file => presentFile(file, fileViewer.shareFile),
    async confirmAndDelete(file) {
      const isConfirmed = await confirm({
        title: t('files.deleteTitle', {name: file.name}),
        text: t('files.deleteText'),
        confirmLabel: t('files.delete'),
      });
      try {
        if (isConfirmed) {
          await dispatch(deleteFile(file));
        }
        return isConfirmed;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
  };
}
