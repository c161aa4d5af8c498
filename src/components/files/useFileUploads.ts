import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {uploadsRemoved} from '../../core/files/uploadsSlice';
import type {Upload, UploadTarget} from '../../core/files/uploadsSlice';
import {addUploads} from '../../core/files/uploadThunks';
import {selectActiveBandId, selectRecord} from '../../core/resources/resourceSelectors';
import {showErrorToast, showToast, useAppDispatch, useAppSelector, useDevice} from '../../hooks';
import type {PickedFile} from '../../services/device/types';
import {usePhotoPicker} from './usePhotoPicker';

export interface FileUploads {
  /** The uploads that are waiting, under way or failed. */
  uploads: Upload[];
  /** With a channelId: the finished uploads, for the next message. They survive a restart. */
  attachmentIds: string[];
  pickFiles(): Promise<void>;
  pickPhoto(): Promise<void>;
  /** Call it once a message has taken attachmentIds. */
  clearAttachments(): void;
}

/** Picks and uploads files to target, up to maxCount at a time. Uploads continue after the screen closes. */
export function useFileUploads(target: UploadTarget = {}, maxCount = Infinity): FileUploads {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {filePicker} = useDevice();
  const pickPhoto = usePhotoPicker();
  const bandId = useAppSelector(selectActiveBandId);
  const isInTarget = (upload: Pick<Upload, 'bandId' | 'target'>) =>
    upload.bandId === bandId &&
    upload.target.channelId === target.channelId &&
    upload.target.parentId === target.parentId &&
    upload.target.songId === target.songId;
  const uploads = useAppSelector(state => state.uploads.items.filter(isInTarget), shallowEqual);
  const attachmentIds = useAppSelector(
    state =>
      state.uploads.draftAttachments
        .filter(attachment => isInTarget(attachment) && selectRecord(state, 'files', attachment.id))
        .map(attachment => attachment.id),
    shallowEqual,
  );

  function addFiles(files: PickedFile[]) {
    if (uploads.length + attachmentIds.length + files.length > maxCount) {
      showToast(t('files.tooMany', {count: maxCount}));
    } else {
      dispatch(addUploads(files, target));
    }
  }

  return {
    uploads,
    attachmentIds,
    pickFiles: () => filePicker.pickFiles({allowsMultiple: true}).then(addFiles, showErrorToast),
    async pickPhoto() {
      const photo = await pickPhoto();
      if (photo) {
        addFiles([photo]);
      }
    },
    clearAttachments: () => dispatch(uploadsRemoved(attachmentIds)),
  };
}
