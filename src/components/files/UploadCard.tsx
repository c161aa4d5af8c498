import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {uploadsRemoved} from '../../core/files/uploadsSlice';
import type {Upload} from '../../core/files/uploadsSlice';
import {MAX_FILE_BYTES} from '../../core/files/uploadThunks';
import {formatFileSize} from '../../domain/files';
import {useAppDispatch} from '../../hooks';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {Card} from '../layout/Card';
import {flexStyles, Row} from '../layout/Row';
import {isTooLarge, UploadRow} from './UploadRow';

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
  notice: {
    paddingVertical: 8,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.banner,
    backgroundColor: colors.dangerContainer,
  },
}));
