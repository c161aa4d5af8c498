import {ActivityIndicator} from 'react-native';
import {getFileKind} from '../../domain/files';
import type {FileKind} from '../../domain/files';
import {useAppSelector} from '../../hooks';
import type {FileItem} from '../../services/api';
import {useTheme} from '../../theme';
import type {IconName} from '../display/Icon';
import {IconTile, Tile} from '../display/Tiles';
import type {Tone} from '../display/tones';

const icons: Record<FileKind, IconName> = {
  image: 'image-outline',
  audio: 'waveform',
  video: 'movie-open-outline',
  document: 'file-document-outline',
  other: 'file-outline',
};

/** Returns the percentage while fileId is downloading, and otherwise undefined. */
export function useDownloadPercent(fileId: string): number | undefined {
  return useAppSelector(({downloads: {[fileId]: download}}) =>
    download?.status === 'downloading' ? Math.round(download.progress * 100) : undefined,
  );
}

/** The icon of the file's kind, or a spinner while it is downloading. */
export function FileTile({file, tone = 'neutral'}: {file: FileItem; tone?: Tone}) {
  const {colors} = useTheme();
  return useDownloadPercent(file.id) === undefined ? (
    <IconTile icon={icons[getFileKind(file.mime)]} tone={tone} />
  ) : (
    <Tile tone={tone}>
      <ActivityIndicator color={colors.primary} />
    </Tile>
  );
}
