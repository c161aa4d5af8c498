import {useFormikContext} from 'formik';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Card, Field, FormTextField, SegmentedControl, Text} from '../../components';
import {ChordSheet} from '../../components/music';
import {convertChordLines, hasChordLines} from '../../domain/songImport';
import {applyLyricsChange} from './songForm';
import type {SongFormValues} from './songForm';

/** The lyrics as text to edit, or as the chart that the band will see. */
export function LyricsField() {
  const {t} = useTranslation();
  const {values, errors, setValues, setFieldValue} = useFormikContext<SongFormValues>();
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  const deferredLyrics = useDeferredValue(values.lyrics);
  const hasBareChords = useMemo(() => hasChordLines(deferredLyrics), [deferredLyrics]);

  return (
    <>
      <SegmentedControl<typeof mode>
        label={t('songs.editor.lyricsMode')}
        value={mode}
        onChange={setMode}
        options={[
          {value: 'write', icon: 'pencil-outline', label: t('songs.editor.write')},
          {value: 'preview', icon: 'eye-outline', label: t('songs.editor.preview')},
        ]}
      />
      {mode === 'write' ? (
        <FormTextField
          name="lyrics"
          multiline
          autoCorrect={false}
          label={t('songs.fields.lyrics')}
          placeholder={t('songs.editor.lyricsPlaceholder')}
          hint={t('songs.editor.lyricsHint')}
          onChangeText={lyrics => setValues(applyLyricsChange(values, lyrics))}
          style={styles.input}
        />
      ) : (
        <Field label={t('songs.fields.lyrics')} error={errors.lyrics}>
          <Card>
            {values.lyrics.trim() === '' ? (
              <Text color="textMuted">{t('songs.editor.previewEmpty')}</Text>
            ) : (
              <ChordSheet lyrics={values.lyrics} />
            )}
          </Card>
        </Field>
      )}
      {hasBareChords && (
        <Banner
          tone="primary"
          icon="auto-fix"
          text={t('songs.editor.chordLinesText')}
          action={{
            label: t('songs.editor.chordLinesAction'),
            onPress: () => setFieldValue('lyrics', convertChordLines(values.lyrics)),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({input: {minHeight: 240}});
