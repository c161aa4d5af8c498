import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {uploadsRemoved} from '../../core/files/uploadsSlice';
import type {Upload} from '../../core/files/uploadsSlice';
import {MAX_FILE_BYTES, retryUpload} from '../../core/files/uploadThunks';
import {formatFileSize} from '../../domain/files';
import {useAppDispatch} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {IconTile} from '../display/Tiles';
import {Card} from '../layout/Card';
import {flexStyles, Row} from '../layout/Row';

const isTooLarge = (upload: Upload) => upload.errorCode === 'file_too_large';

function useStatusText({status, progress, errorCode, file: {sizeBytes}}: Upload): string {
  const {t} = useTranslation();
  if (status === 'failed') {
    return getErrorCodeText(errorCode);
  }
  if (status === 'waiting') {
    return t('files.waiting');
  }
  return sizeBytes === null
    ? t('files.uploadingPercent', {percent: Math.round(progress * 100)})
    : t('files.uploading', {
        sent: formatFileSize(sizeBytes * progress),
        total: formatFileSize(sizeBytes),
      });
}

/** The progress of upload with Cancel, or its failure with Retry and Remove. */
export function UploadRow({upload}: {upload: Upload}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const statusText = useStatusText(upload);
  const {name} = upload.file;
  const isFailed = upload.status === 'failed';
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={styles.upload}>
      <Row gap={12}>
        <IconTile
          icon={isFailed ? 'alert-circle-outline' : 'tray-arrow-up'}
          tone={isFailed ? 'danger' : 'primary'}
        />
        <View style={flexStyles.fill}>
          <Text variant="item" numberOfLines={1}>
            {name}
          </Text>
          <Text
            variant="caption"
            color={isFailed ? 'danger' : 'textMuted'}
            role={isFailed ? 'alert' : undefined}>
            {statusText}
          </Text>
        </View>
        <Row gap={0} style={styles.buttons}>
          {isFailed && !isTooLarge(upload) && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('files.retryUpload', {name})}
              onPress={() => dispatch(retryUpload(upload.id))}
            />
          )}
          <IconButton
            icon="close"
            color="textMuted"
            label={t(isFailed ? 'files.remove' : 'files.cancelUpload', {name})}
            onPress={() => dispatch(uploadsRemoved([upload.id]))}
          />
        </Row>
      </Row>
      {!isFailed && (
        <View
          accessible
          role="progressbar"
          aria-label={name}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}>
          <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
      )}
    </View>
  );
}

function TooLargeNotice({upload: {id, file}}: {upload: Upload}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const limit = formatFileSize(MAX_FILE_BYTES);
  return (
    <Row gap={10} style={styles.notice}>
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <View role="alert" style={flexStyles.fill}>
        <Text variant="label" weight="semiBold">
          {t('files.tooLargeTitle')}
        </Text>
        <Text variant="caption">
          {file.sizeBytes === null
            ? t('files.tooLargeUnknownSize', {name: file.name, limit})
            : t('files.tooLargeText', {
                name: file.name,
                size: formatFileSize(file.sizeBytes),
                limit,
              })}
        </Text>
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('files.remove', {name: file.name})}
        onPress={() => dispatch(uploadsRemoved([id]))}
      />
    </Row>
  );
}

export function UploadCard({upload}: {upload: Upload}) {
  const styles = useStyles();
  return isTooLarge(upload) ? (
    <TooLargeNotice upload={upload} />
  ) : (
    <Card style={styles.card}>
      <UploadRow upload={upload} />
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {paddingVertical: 6},
  upload: {gap: 8, paddingVertical: 8},
  buttons: {marginRight: -10},
  track: {
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.primary},
  notice: {
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.banner,
    backgroundColor: colors.dangerContainer,
  },
}));
