import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectCanDeleteFile} from '../../core/files/fileSelectors';
import {formatFileSize} from '../../domain/files';
import {useAppSelector, useDateFormats, useMemberNames, useOnlineOnlyAction} from '../../hooks';
import type {FileItem} from '../../services/api';
import {IconButton} from '../controls/Button';
import {ActionSheet} from '../layout/ActionSheet';
import {ListRow} from '../layout/ListRow';
import {FileTile, useDownloadPercent} from './FileTile';
import {useFileActions} from './useFileActions';

/** Returns "Theo · 6.2 MB · Today". */
export function useFileSummary(file: FileItem): string {
  const {getShortNameOrYou} = useMemberNames();
  const {formatDay} = useDateFormats();
  return [
    getShortNameOrYou(file.uploaderId),
    formatFileSize(file.sizeBytes),
    formatDay(file.createdAt),
  ].join(' · ');
}

export function FileRow({file, onOpenMenu}: {file: FileItem; onOpenMenu(file: FileItem): void}) {
  const {t} = useTranslation();
  const {openFile} = useFileActions();
  const summary = useFileSummary(file);
  const percent = useDownloadPercent(file.id);
  return (
    <ListRow
      title={file.name}
      subtitle={percent === undefined ? summary : t('files.downloading', {percent})}
      leading={<FileTile file={file} />}
      disabled={percent !== undefined}
      onPress={() => openFile(file)}
      onLongPress={() => onOpenMenu(file)}
      accessory={
        <IconButton
          icon="dots-vertical"
          color="textMuted"
          label={t('files.optionsFor', {name: file.name})}
          style={styles.menuButton}
          onPress={() => onOpenMenu(file)}
        />
      }
    />
  );
}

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

const styles = StyleSheet.create({menuButton: {marginRight: -10}});
