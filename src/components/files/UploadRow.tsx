import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {uploadsRemoved} from '../../core/files/uploadsSlice';
import type {Upload} from '../../core/files/uploadsSlice';
import {retryUpload} from '../../core/files/uploadThunks';
import {formatFileSize} from '../../domain/files';
import {useAppDispatch} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../controls/Button';
import {Text} from '../display/Text';
import {IconTile} from '../display/Tiles';
import {useIsTextLarge} from '../display/useFontScale';
import {flexStyles, Row} from '../layout/Row';

export const isTooLarge = (upload: Upload) => upload.errorCode === 'file_too_large';

function useStatusText({status, progress, file: {sizeBytes}}: Upload): string {
  const {t} = useTranslation();
  if (status !== 'uploading') {
    return t(status === 'failed' ? 'files.notUploaded' : 'files.waiting');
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
  const isTextLarge = useIsTextLarge();
  const statusText = useStatusText(upload);
  const {name} = upload.file;
  const isFailed = upload.status === 'failed';
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={styles.upload}>
      <Row gap={12}>
        {!isTextLarge && (
          <IconTile
            icon={isFailed ? 'alert-circle-outline' : 'tray-arrow-up'}
            tone={isFailed ? 'danger' : 'primary'}
          />
        )}
        <View style={flexStyles.fill}>
          <Text variant="item" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color={isFailed ? 'danger' : 'textMuted'}>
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
      {isFailed ? (
        <Text variant="caption" color="textMuted" role="alert">
          {getErrorCodeText(upload.errorCode)}
        </Text>
      ) : (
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

const useStyles = createStyles(({colors}) => ({
  upload: {gap: 8, paddingVertical: 8},
  buttons: {marginRight: -10},
  track: {
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
