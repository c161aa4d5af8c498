import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner, ErrorState, MissingRecordScreen, ScreenFrame, ScreenHeader} from '../../components';
import {FileMenuSheet, useFileActions, useFileSummary} from '../../components/files';
import {getFileSource, loadDownload} from '../../core/files/downloadThunks';
import {useAppDispatch, useDownload, useRecord} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/routes';
import type {FileItem} from '../../services/api';
import {sizes, useTheme} from '../../theme';
import {ZoomableImage} from './ZoomableImage';

function ImageContent({file}: {file: FileItem}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const download = useDownload(getFileSource(file));
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (download?.status === 'failed') {
    return (
      <ErrorState
        title={t('files.imageFailed')}
        text={getErrorCodeText(download.errorCode)}
        onRetry={() => dispatch(loadDownload(getFileSource(file)))}
      />
    );
  }
  if (download?.status !== 'stored') {
    return (
      <ActivityIndicator
        size="large"
        color={colors.textMuted}
        accessible
        accessibilityLabel={t('common.loading')}
      />
    );
  }
  if (isUnreadable) {
    return (
      <Banner
        tone="danger"
        icon="image-broken-variant"
        title={t('files.imageFailed')}
        text={t('files.imageUnreadable')}
      />
    );
  }
  return (
    <View style={StyleSheet.absoluteFill}>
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
      <View style={styles.frame}>
        <ImageContent file={file} />
      </View>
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
  frame: {flex: 1, justifyContent: 'center', padding: sizes.screenMargin, overflow: 'hidden'},
});
