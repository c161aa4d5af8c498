import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {getFileSource} from '../../core/files/downloadThunks';
import {selectSyncedVersion} from '../../core/resources/resourceSelectors';
import {formatFileSize, isInlineImage} from '../../domain/files';
import {useAppSelector, useDownload, useRecord} from '../../hooks';
import type {FileItem} from '../../services/api';
import {createStyles, radii, useTheme} from '../../theme';
import {Touchable} from '../controls/Touchable';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {IconTile} from '../display/Tiles';
import {useIsTextLarge} from '../display/useFontScale';
import {flexStyles} from '../layout/Row';
import {FileTile, useDownloadPercent} from './FileTile';
import {useFileActions} from './useFileActions';

/** A larger image downloads only when the user opens it. */
const MAX_INLINE_IMAGE_BYTES = 10 * 1024 * 1024;

function InlineImage({file}: {file: FileItem}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const download = useDownload(getFileSource(file));
  switch (download?.status) {
    case 'stored':
      return (
        <Image
          source={{uri: download.uri}}
          resizeMode="cover"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      );
    case 'failed':
      return (
        <>
          <Icon name="image-off-outline" size={28} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            {t('files.imageFailed')}
          </Text>
        </>
      );
    default:
      return <ActivityIndicator color={colors.textMuted} />;
  }
}

interface AttachmentCardProps {
  fileId: string;
  /** The band version that sent the message. The file's record arrives with the pull of that version. */
  sentVersion: number;
  onLongPress?(): void;
}

/** A message's attachment: an image in a frame of fixed shape, so that the list never jumps, or a card. */
export function AttachmentCard({fileId, sentVersion, onLongPress}: AttachmentCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const {openFile} = useFileActions();
  const file = useRecord('files', fileId);
  const percent = useDownloadPercent(fileId);
  const isAwaitingPull = useAppSelector(state => selectSyncedVersion(state) < sentVersion);

  if (!file) {
    return (
      <View style={styles.card}>
        <IconTile icon={isAwaitingPull ? 'paperclip' : 'file-hidden'} tone="neutral" />
        <Text variant="label" color="textMuted" style={flexStyles.fill}>
          {t(isAwaitingPull ? 'files.attachmentLoading' : 'files.unavailable')}
        </Text>
      </View>
    );
  }
  const pressProps = {
    'aria-label': t('files.open', {name: file.name}),
    onPress: () => openFile(file),
    onLongPress,
  };
  if (isInlineImage(file.mime) && file.sizeBytes <= MAX_INLINE_IMAGE_BYTES) {
    return (
      <Touchable {...pressProps} style={styles.imageFrame}>
        <InlineImage file={file} />
      </Touchable>
    );
  }
  return (
    <Touchable {...pressProps} disabled={percent !== undefined} style={styles.card}>
      {!isTextLarge && <FileTile file={file} tone="primary" />}
      <View style={flexStyles.fill}>
        <Text variant="label" weight="semiBold" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {percent === undefined
            ? formatFileSize(file.sizeBytes)
            : t('files.downloading', {percent})}
        </Text>
      </View>
      <Icon name="tray-arrow-down" size={20} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    borderRadius: radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: 12,
    backgroundColor: colors.background,
  },
  imageFrame: {
    borderRadius: radii.tile,
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
