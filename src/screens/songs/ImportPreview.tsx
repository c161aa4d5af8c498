import {truncate} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionBar,
  Banner,
  Button,
  flexStyles,
  Hero,
  IconTile,
  ListScreen,
  Row,
  ScreenHeader,
  StatGroup,
  Text,
} from '../../components';
import type {ListSection} from '../../components';
import {SongRow} from '../../components/music';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {toSongFields} from '../../domain/songImport';
import type {ImportedSong, ImportPlan} from '../../domain/songImport';
import {joinDetails} from '../../domain/text';
import {useAppSelector} from '../../hooks';
import {ImportProgressBar} from './ImportProgressBar';
import type {SongImportFlow} from './useSongImport';

type FileProblem = ImportPlan['problems'][number];
type PreviewItem = {id: string} & ({song: ImportedSong} | {problem: FileProblem});

/** Lists the problems, the new songs and the duplicates of plan, and starts the upload. */
export function ImportPreview({flow, plan}: {flow: SongImportFlow; plan: ImportPlan}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const newSongCount = plan.newSongs.length;

  const sections = useMemo(
    (): ListSection<PreviewItem>[] => [
      {
        title: t('songs.import.problems'),
        items: plan.problems.map((problem, index) => ({id: `problem/${index}`, problem})),
      },
      {
        title: t('songs.import.newSongs'),
        items: plan.newSongs.map((song, index) => ({id: `new/${index}`, song})),
      },
      {
        title: t('songs.import.duplicates'),
        detail: t('songs.import.duplicatesDetail'),
        items: plan.duplicateSongs.map((song, index) => ({id: `duplicate/${index}`, song})),
      },
    ],
    [plan, t],
  );

  const hero = (
    <Hero>
      <StatGroup
        stats={[
          {label: t('songs.import.newSongs'), value: newSongCount},
          {label: t('songs.import.duplicates'), value: plan.duplicateSongs.length},
          {label: t('songs.import.problems'), value: plan.problems.length},
        ]}
      />
    </Hero>
  );
  const startLabel =
    newSongCount > 0
      ? t('songs.import.start', {count: newSongCount})
      : t('songs.import.nothingNew');
  const footer = (
    <ActionBar>
      {flow.errorText && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('songs.import.failedTitle')}
          text={t('songs.import.failedText', {cause: flow.errorText})}
        />
      )}
      {flow.progress ? (
        <ImportProgressBar {...flow.progress} />
      ) : (
        <Button
          label={flow.errorText ? t('common.tryAgain') : startLabel}
          isDisabled={newSongCount === 0 || isOffline}
          onPress={flow.saveSongs}
        />
      )}
    </ActionBar>
  );
  const addFilesAction = {
    icon: 'file-plus-outline',
    label: t('songs.import.addFiles'),
    isDisabled: !!flow.progress,
    onPress: flow.addFiles,
  } as const;

  return (
    <ListScreen
      header={<ScreenHeader title={t('songs.importAction')} actions={[addFilesAction]} />}
      hero={hero}
      footer={footer}
      offlineText={t('songs.import.offlineText')}
      sections={sections}
      renderItem={item =>
        'song' in item ? (
          <SongRow song={toSongFields(item.song)} />
        ) : (
          <ProblemRow problem={item.problem} />
        )
      }
    />
  );
}

function ProblemRow({problem: {code, fileName, rowNumber, title, value}}: {problem: FileProblem}) {
  const {t} = useTranslation();
  const location = joinDetails(fileName, rowNumber && t('songs.import.row', {rowNumber}), title);
  return (
    <Row accessible gap={12} style={styles.problem}>
      <IconTile
        icon={value ? 'alert-outline' : 'file-cancel-outline'}
        tone={value ? 'warning' : 'danger'}
        size={44}
      />
      <View style={flexStyles.fill}>
        <Text variant="label">{location}</Text>
        <Text variant="caption" color="textMuted">
          {t(`songs.import.problemTexts.${code}`, {value: truncate(value)})}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({problem: {paddingVertical: 11}});
