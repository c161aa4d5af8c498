import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatFileSize} from '../../domain/files';
import {joinDetails} from '../../domain/text';
import {useDateFormats, useMemberNames} from '../../hooks';
import type {FileItem} from '../../services/api';
import {IconButton} from '../controls/Button';
import {ListRow} from '../layout/ListRow';
import {FileTile, useDownloadPercent} from './FileTile';
import {useFileActions} from './useFileActions';

/** Returns "Theo · 6.2 MB · Today". */
export function useFileSummary(file: FileItem): string {
  const {getShortNameOrYou} = useMemberNames();
  const {formatDay} = useDateFormats();
  return joinDetails(
    getShortNameOrYou(file.uploaderId),
    formatFileSize(file.sizeBytes),
    formatDay(file.createdAt),
  );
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

const styles = StyleSheet.create({menuButton: {marginRight: -10}});
