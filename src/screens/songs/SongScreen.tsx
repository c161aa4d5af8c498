import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Hero, ListScreen, ScreenHeader, StatGroup, Text} from '../../components';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {formatDuration} from '../../domain/duration';
import {useAppSelector, useDateFormats, useMemberNames, useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import type {Song} from '../../services/api';
import {ChartCard} from './ChartCard';
import {MissingSongScreen} from './MissingSongScreen';
import {ReadingOptionsSheet} from './ReadingOptionsSheet';
import {TransposeBar} from './TransposeBar';
import {usePersonalKey} from './usePersonalKey';
import {useSongActions} from './useSongActions';
import {useSongFileList} from './useSongFileList';

const MISSING_VALUE = '–';
/** The header truncates a longer title, so the hero shows it in full. */
const MAX_HEADER_TITLE_LENGTH = 26;

export function SongScreen({route}: ScreenProps<'Song'>) {
  const song = useRecord('songs', route.params.songId);
  return song ? <SongDetails song={song} /> : <MissingSongScreen />;
}

function SongDetails({song}: {song: Song}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay} = useDateFormats();
  const {getShortName} = useMemberNames();
  const bandName = useAppSelector(selectActiveBand)?.name;
  const personalKey = usePersonalKey(song);
  const songActions = useSongActions(song);
  const fileList = useSongFileList(song.id);
  const [openSheet, setOpenSheet] = useState<'actions' | 'readingOptions'>();

  const openEditor = () => navigation.navigate('SongEditor', {songId: song.id});
  const openReadingOptions = () => setOpenSheet('readingOptions');
  const closeSheet = () => setOpenSheet(undefined);

  const header = (
    <ScreenHeader
      title={song.title}
      subtitle={song.artist ?? bandName}
      actions={[
        {icon: 'pencil-outline', label: t('songs.view.edit'), onPress: openEditor},
        {
          icon: 'dots-vertical',
          label: t('common.moreOptions'),
          onPress: () => setOpenSheet('actions'),
        },
      ]}
    />
  );

  return (
    <>
      <ListScreen
        header={header}
        hero={<SongHero song={song} />}
        footer={
          personalKey && (
            <TransposeBar personalKey={personalKey} onOpenOptions={openReadingOptions} />
          )
        }
        listHeader={
          <>
            <ChartCard song={song} personalKey={personalKey} onAddLyrics={openEditor} />
            {fileList.heading}
          </>
        }
        sections={fileList.sections}
        renderItem={fileList.renderItem}
        listFooter={
          <Text variant="caption" color="textMuted" align="center">
            {t('songs.view.updated', {
              name: getShortName(song.updatedBy),
              day: formatDay(song.updatedAt),
            })}
          </Text>
        }
      />
      {fileList.sheets}
      <ActionSheet
        title={song.title}
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        actions={[
          {
            icon: 'tune-variant',
            label: t('songs.view.options'),
            hint: t('songs.view.optionsHint'),
            onPress: openReadingOptions,
          },
          ...songActions,
        ]}
      />
      <ReadingOptionsSheet
        personalKey={personalKey}
        isOpen={openSheet === 'readingOptions'}
        onClose={closeSheet}
      />
    </>
  );
}

function SongHero({song}: {song: Song}) {
  const {t} = useTranslation();
  return (
    <Hero>
      {song.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="subtitle" color="onGradient" align="center">
          {song.title}
        </Text>
      )}
      <StatGroup
        stats={[
          {label: t('songs.view.bandKey'), value: song.key ?? MISSING_VALUE},
          {
            label: t('songs.view.tempo'),
            value: song.tempo ? t('songs.tempoValue', {tempo: song.tempo}) : MISSING_VALUE,
          },
          {
            label: t('songs.view.length'),
            value: song.durationSec ? formatDuration(song.durationSec) : MISSING_VALUE,
          },
        ]}
      />
    </Hero>
  );
}
