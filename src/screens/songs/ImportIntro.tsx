import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  EmptyState,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import {ImportProgressBar} from './ImportProgressBar';
import type {SongImportFlow} from './useSongImport';

/** Names the supported formats, before any file is chosen. */
export function ImportIntro({flow}: {flow: SongImportFlow}) {
  const {t} = useTranslation();
  const footer = (
    <ActionBar>
      {flow.progress ? (
        <ImportProgressBar {...flow.progress} />
      ) : (
        <Button
          icon="folder-open-outline"
          label={t('songs.import.chooseFiles')}
          onPress={flow.addFiles}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('songs.importAction')} />}
      footer={footer}
      offlineText={t('songs.import.offlineText')}>
      <EmptyState
        icon="tray-arrow-down"
        title={t('songs.import.introTitle')}
        text={t('songs.import.introText')}
      />
      <RowCard>
        <ListRow
          leading={<IconTile icon="music-box-multiple-outline" />}
          title={t('songs.import.chartsTitle')}
          subtitle={t('songs.import.chartsText')}
        />
        <ListRow
          leading={<IconTile icon="text-box-outline" />}
          title={t('songs.import.textTitle')}
          subtitle={t('songs.import.textText')}
        />
        <ListRow
          leading={<IconTile icon="table" />}
          title={t('songs.import.sheetTitle')}
          subtitle={t('songs.import.sheetText')}
        />
      </RowCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('songs.import.limits')}
      </Text>
    </Screen>
  );
}
