import {useField} from 'formik';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  EditorScreen,
  FormTextField,
  PickerField,
  Row,
  useFontScale,
} from '../../components';
import {KeyPickerSheet} from '../../components/music';
import {addTap, calculateTempo} from '../../domain/tapTempo';
import {useDraft, useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {LyricsField} from './LyricsField';
import {SongConflictSheet} from './SongConflictSheet';
import {useSongEditor} from './useSongEditor';
import type {SongDraft} from './useSongEditor';

/** At normal text size. With less room, the key and the length stack. */
const MIN_COLUMN_WIDTH = 130;

export function SongEditorScreen({route}: ScreenProps<'SongEditor'>) {
  const {t} = useTranslation();
  const songId = route.params?.songId;
  const editor = useSongEditor(
    useRecord('songs', songId),
    useDraft<SongDraft>(`song/${songId ?? 'new'}`),
  );
  const columnStyle = {flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * useFontScale()};

  return (
    <EditorScreen
      title={t(songId ? 'songs.editor.editTitle' : 'songs.editor.newTitle')}
      form={editor.form}>
      {editor.hasRestoredDraft && (
        <Banner
          tone="primary"
          icon="history"
          text={t('songs.editor.draftRestored')}
          action={{label: t('songs.editor.draftDiscard'), onPress: editor.resetDraft}}
        />
      )}
      <FormTextField name="title" label={t('songs.fields.title')} autoCapitalize="words" />
      <FormTextField name="artist" label={t('songs.fields.artist')} autoCapitalize="words" />
      <Row isWrapping gap={12} style={styles.fieldRow}>
        <View style={columnStyle}>
          <KeyField />
        </View>
        <View style={columnStyle}>
          <FormTextField
            name="duration"
            label={t('songs.fields.duration')}
            placeholder={t('songs.editor.durationPlaceholder')}
            keyboardType="numbers-and-punctuation"
          />
        </View>
      </Row>
      <TempoField />
      <LyricsField />
      <FormTextField
        name="notes"
        multiline
        label={t('songs.fields.notes')}
        placeholder={t('songs.editor.notesPlaceholder')}
      />
      <FormTextField
        name="tags"
        label={t('songs.fields.tags')}
        placeholder={t('songs.editor.tagsPlaceholder')}
        hint={t('songs.editor.tagsHint')}
        autoCapitalize="words"
      />
      {editor.conflictingSong && (
        <SongConflictSheet editor={editor} storedSong={editor.conflictingSong} />
      )}
    </EditorScreen>
  );
}

function KeyField() {
  const {t} = useTranslation();
  const [{value}, {touched, error}, {setValue}] = useField<string>('key');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <PickerField
        label={t('songs.fields.key')}
        valueText={value}
        error={touched ? error : undefined}
        onPress={openPicker}
      />
      <KeyPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={value}
        onSelect={setValue}
      />
    </>
  );
}

function TempoField() {
  const {t} = useTranslation();
  const [, , {setValue}] = useField<string>('tempo');
  const tapTimesMs = useRef<number[]>([]);

  function recordTap() {
    tapTimesMs.current = addTap(tapTimesMs.current, Date.now());
    const tempo = calculateTempo(tapTimesMs.current);
    if (tempo) {
      setValue(String(tempo));
    }
  }

  return (
    <FormTextField
      name="tempo"
      label={t('songs.fields.tempo')}
      keyboardType="number-pad"
      trailing={
        <Button
          variant="tonal"
          size="small"
          icon="metronome"
          label={t('songs.editor.tap')}
          accessibilityLabel={t('songs.editor.tapLabel')}
          onPress={recordTap}
        />
      }
    />
  );
}

const styles = StyleSheet.create({fieldRow: {alignItems: 'flex-start'}});
