import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {deleteFile} from '../../core/files/uploadThunks';
import {formatFileSize} from '../../domain/files';
import {useAction, useAppDispatch, useRecord} from '../../hooks';
import {IconButton} from '../controls/Button';
import {useIsTextLarge} from '../display/useFontScale';
import {ListRow} from '../layout/ListRow';
import {FileTile} from './FileTile';
import {UploadRow} from './UploadRow';
import type {FileUploads} from './useFileUploads';

function DraftAttachmentRow({fileId}: {fileId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();
  const file = useRecord('files', fileId);
  return (
    file && (
      <ListRow
        title={file.name}
        subtitle={formatFileSize(file.sizeBytes)}
        leading={<FileTile file={file} tone="primary" />}
        accessory={
          <IconButton
            icon="close"
            color="textMuted"
            label={t('files.remove', {name: file.name})}
            isLoading={isRunning}
            style={styles.removeButton}
            onPress={() => runAction(() => dispatch(deleteFile(file)))}
          />
        }
      />
    )
  );
}

/** The attachments of the message that is being written, above its composer. */
export function AttachmentTray({
  fileUploads: {uploads, attachmentIds},
}: {
  fileUploads: FileUploads;
}) {
  const isTextLarge = useIsTextLarge();
  if (uploads.length + attachmentIds.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.tray, isTextLarge && styles.tallTray]}
      contentContainerStyle={styles.content}>
      {attachmentIds.map(fileId => (
        <DraftAttachmentRow key={fileId} fileId={fileId} />
      ))}
      {uploads.map(upload => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: {maxHeight: 160, flexGrow: 0},
  tallTray: {maxHeight: 240},
  content: {paddingHorizontal: 10},
  removeButton: {marginRight: -10},
});
