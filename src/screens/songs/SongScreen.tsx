import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionSheet,
  Button,
  Card,
  flexStyles,
  Hero,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  StatGroup,
  StatusTag,
  Text,
} from '../../components';
import {SongFilesSection} from '../../components/files';
import {ChordSheet} from '../../components/music';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {formatDuration} from '../../domain/duration';
import {useAppSelector, useDateFormats, useMemberNames, useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import type {Song} from '../../services/api';
import {createStyles, radii} from '../../theme';
import {MissingSongScreen} from './MissingSongScreen';
import {ReadingOptionsSheet} from './ReadingOptionsSheet';
import {TransposeBar} from './TransposeBar';
import {usePersonalKey} from './usePersonalKey';
import {useSongActions} from './useSongActions';

const MISSING_VALUE = '–';

export function SongScreen({route}: ScreenProps<'Song'>) {
  const song = useRecord('songs', route.params.songId);
  return song ? <SongDetails song={song} /> : <MissingSongScreen />;
}

function SongDetails({song}: {song: Song}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatDay} = useDateFormats();
  const {getShortName} = useMemberNames();
  const bandName = useAppSelector(selectActiveBand)?.name;
  const {areChordsHidden, fontSize} = useAppSelector(state => state.songViews);
  const personalKey = usePersonalKey(song);
  const songActions = useSongActions(song);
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
  const hero = (
    <Hero>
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

  return (
    <Screen
      header={header}
      hero={hero}
      footer={
        personalKey && <TransposeBar personalKey={personalKey} onOpenOptions={openReadingOptions} />
      }>
      <Card style={styles.chartCard}>
        {song.notes !== '' && (
          <Row gap={10} style={styles.notes}>
            <Icon name="note-text-outline" size={18} color="textMuted" />
            <Text variant="caption" selectable style={flexStyles.fill}>
              {song.notes}
            </Text>
          </Row>
        )}
        {song.lyrics.trim() === '' ? (
          <View style={styles.noLyrics}>
            <Text variant="subtitle" role="heading">
              {t('songs.view.noLyricsTitle')}
            </Text>
            <Text color="textMuted" align="center">
              {t('songs.view.noLyricsText')}
            </Text>
            <Button
              variant="tonal"
              size="small"
              icon="plus"
              label={t('songs.view.addLyrics')}
              onPress={openEditor}
            />
          </View>
        ) : (
          <ChordSheet
            lyrics={song.lyrics}
            sourceKey={personalKey?.writtenKey}
            targetKey={personalKey?.shapeKey}
            areChordsHidden={areChordsHidden}
            fontSize={fontSize}
          />
        )}
        {song.tags.length > 0 && (
          <Row isWrapping gap={6}>
            {song.tags.map(tag => (
              <StatusTag key={tag} label={tag} />
            ))}
          </Row>
        )}
      </Card>
      <SongFilesSection songId={song.id} />
      <Text variant="caption" color="textMuted" align="center">
        {t('songs.view.updated', {
          name: getShortName(song.updatedBy),
          day: formatDay(song.updatedAt),
        })}
      </Text>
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
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  chartCard: {gap: 20},
  notes: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceVariant,
  },
  noLyrics: {alignItems: 'center', gap: 8, paddingVertical: 16},
}));
