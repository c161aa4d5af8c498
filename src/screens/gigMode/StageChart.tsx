import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flexStyles, Icon, MAX_BAR_FONT_SCALE, Row, Text, useFontScale} from '../../components';
import type {IconName} from '../../components';
import {ChordSheet} from '../../components/music';
import {formatMinutes} from '../../components/setlists';
import {selectSongView} from '../../core/songs/songViewsSlice';
import {inferKey, shiftKey} from '../../domain/chords';
import type {SetlistRow} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {useAppSelector} from '../../hooks';
import type {Song} from '../../services/api';

/** Longer notes of a song follow its chart, so that the first lines stay on screen. */
const MAX_LEADING_NOTES_LENGTH = 120;

/** What scrolls: the row's note, then the chart or the break. */
export function StageChart({row}: {row: SetlistRow}) {
  const {t} = useTranslation();
  return (
    <>
      {!!row.item.note && <StageNote icon="note-text-outline" text={row.item.note} />}
      {row.type === 'break' && (
        <View style={styles.centered}>
          <Icon name="coffee-outline" size={64} color="primary" />
          {row.durationSec !== undefined && (
            <Text variant="display">{formatMinutes(row.durationSec)}</Text>
          )}
        </View>
      )}
      {row.type === 'song' &&
        (row.song ? (
          <SongChart song={row.song} rowKey={row.key} />
        ) : (
          <ChartPlaceholder text={t('gig.removedSongText')} />
        ))}
    </>
  );
}

/** Shows song in rowKey, moved by the reader's own transposition and capo. */
function SongChart({song, rowKey}: {song: Song; rowKey: string | undefined}) {
  const {t} = useTranslation();
  const {lyricSize, areChordsHidden} = useAppSelector(state => state.gig.display);
  const {semitoneCount, capoFret} = useAppSelector(state => selectSongView(state, song.id));
  // The reader chooses lyricSize on stage, so the phone's text size must not multiply it.
  const fontSize = lyricSize / useFontScale();
  const bandKey = rowKey ?? inferKey(song.lyrics);
  const shapeKey = bandKey && shiftKey(bandKey, semitoneCount - capoFret);
  const hasPersonalChords = !areChordsHidden && !!shapeKey && (semitoneCount !== 0 || capoFret > 0);
  if (!song.lyrics.trim()) {
    return <ChartPlaceholder text={song.notes || t('gig.noLyrics')} />;
  }
  const notes = song.notes !== '' && <StageNote icon="note-text-outline" text={song.notes} />;
  const areNotesLong = song.notes.length > MAX_LEADING_NOTES_LENGTH;
  return (
    <>
      {!areNotesLong && notes}
      {hasPersonalChords && (
        <StageNote
          icon="account-music-outline"
          text={joinDetails(
            t('gig.personalKey', {key: shapeKey}),
            capoFret > 0 && t('gig.capo', {fret: capoFret}),
          )}
        />
      )}
      <ChordSheet
        isStage
        lyrics={song.lyrics}
        sourceKey={song.key}
        targetKey={shapeKey}
        areChordsHidden={areChordsHidden}
        fontSize={fontSize}
      />
      {areNotesLong && notes}
    </>
  );
}

function StageNote({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row style={styles.note}>
      <Icon name={icon} color="primary" />
      <Text
        variant="title"
        weight="medium"
        color="primary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={flexStyles.fill}>
        {text}
      </Text>
    </Row>
  );
}

function ChartPlaceholder({text}: {text: string}) {
  return (
    <View style={styles.centered}>
      <Text variant="title" weight="medium" color="textMuted" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {alignItems: 'flex-start'},
  centered: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8},
});
