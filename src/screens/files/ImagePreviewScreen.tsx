import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {
  EmptyState,
  ErrorState,
  MissingRecordScreen,
  ScreenFrame,
  ScreenHeader,
  Text,
} from '../../components';
import {FileMenuSheet, useFileActions, useFileSummary} from '../../components/files';
import {getFileSource, loadDownload} from '../../core/files/downloadThunks';
import {useAppDispatch, useDownload, useRecord} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import type {FileItem} from '../../services/api';
import {radii, sizes, useTheme} from '../../theme';
import {ZoomableImage} from './ZoomableImage';

/** Centres children, and scrolls when large text makes them taller than the screen. */
function StatusFrame({children}: {children: ReactNode}) {
  return <ScrollView contentContainerStyle={styles.status}>{children}</ScrollView>;
}

function ImageContent({file}: {file: FileItem}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const download = useDownload(getFileSource(file));
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (download?.status === 'failed') {
    return (
      <StatusFrame>
        <ErrorState
          title={t('files.imageFailed')}
          text={getErrorCodeText(download.errorCode)}
          onRetry={() => dispatch(loadDownload(getFileSource(file)))}
        />
      </StatusFrame>
    );
  }
  if (download?.status !== 'stored') {
    return (
      <StatusFrame>
        <ActivityIndicator
          size="large"
          color={colors.textMuted}
          accessible
          accessibilityLabel={t('common.loading')}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t('files.downloading', {percent: Math.round((download?.progress ?? 0) * 100)})}
        </Text>
      </StatusFrame>
    );
  }
  if (isUnreadable) {
    return (
      <StatusFrame>
        <EmptyState
          icon="image-broken-variant"
          title={t('files.imageFailed')}
          text={t('files.imageUnreadable')}
        />
      </StatusFrame>
    );
  }
  return (
    <View style={styles.image}>
      <ZoomableImage uri={download.uri} label={file.name} onError={() => setIsUnreadable(true)} />
    </View>
  );
}

function ImagePreview({file}: {file: FileItem}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareFile} = useFileActions();
  const summary = useFileSummary(file);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <ScreenFrame
      offlineText={t('files.offlineText')}
      header={
        <ScreenHeader
          title={file.name}
          subtitle={summary}
          actions={[
            {
              icon: 'share-variant-outline',
              label: t('common.share'),
              onPress: () => shareFile(file),
            },
            {
              icon: 'dots-vertical',
              label: t('common.moreOptions'),
              onPress: () => setIsMenuOpen(true),
            },
          ]}
        />
      }>
      <ImageContent file={file} />
      <FileMenuSheet
        file={file}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={navigation.goBack}
      />
    </ScreenFrame>
  );
}

export function ImagePreviewScreen({route}: ScreenProps<'ImagePreview'>) {
  const {t} = useTranslation();
  const file = useRecord('files', route.params.fileId);
  return file ? (
    <ImagePreview file={file} />
  ) : (
    <MissingRecordScreen
      headerTitle={t('files.title')}
      icon="file-hidden"
      title={t('files.deletedTitle')}
      text={t('files.deletedText')}
    />
  );
}

const styles = StyleSheet.create({
  image: {flex: 1, overflow: 'hidden'},
  status: {
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingVertical: radii.header + sizes.cardGap,
  },
});
