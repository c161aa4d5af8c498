import {pickBy, uniqBy} from 'lodash';
import * as yup from 'yup';
import {createIntegerTextSchema, createTextSchema} from '../../components';
import {formatDuration, parseDuration} from '../../domain/duration';
import {
  collapseSpaces,
  convertChordLines,
  parsePastedSong,
  toSongFields,
} from '../../domain/songImport';
import {exceedsLength, MAX_TAG_LENGTH, SONG_LIMITS} from '../../domain/songLimits';
import {i18n} from '../../locales/i18n';
import type {SongFields} from '../../services/api';

export const SONG_FORM_FIELDS = [
  'title',
  'artist',
  'key',
  'tempo',
  'duration',
  'lyrics',
  'notes',
  'tags',
] as const;
export type SongFormField = (typeof SONG_FORM_FIELDS)[number];
export type SongFormValues = Record<SongFormField, string>;

export function toFormValues(song: Partial<SongFields> = {}): SongFormValues {
  return {
    title: song.title ?? '',
    artist: song.artist ?? '',
    key: song.key ?? '',
    tempo: String(song.tempo ?? ''),
    duration: song.durationSec ? formatDuration(song.durationSec) : '',
    lyrics: song.lyrics ?? '',
    notes: song.notes ?? '',
    tags: (song.tags ?? []).join(', '),
  };
}

/** Returns values in the form that the server stores. */
export function fromFormValues(values: SongFormValues): SongFields {
  return {
    title: collapseSpaces(values.title),
    artist: collapseSpaces(values.artist) || undefined,
    key: values.key || undefined,
    tempo: Number(values.tempo) || undefined,
    durationSec: parseDuration(values.duration) ?? undefined,
    lyrics: values.lyrics,
    notes: values.notes.trim(),
    tags: parseTags(values.tags),
  };
}

function parseTags(tagsText: string): string[] {
  return uniqBy(tagsText.split(',').map(collapseSpaces).filter(Boolean), tag => tag.toLowerCase());
}

function isValidDuration(durationText = ''): boolean {
  const {minimum, maximum} = SONG_LIMITS.durationSec;
  const durationSec = parseDuration(durationText) ?? 0;
  return durationText.trim() === '' || (durationSec >= minimum && durationSec <= maximum);
}

function isValidTagList(tagsText = ''): boolean {
  const tags = parseTags(tagsText);
  return (
    tags.length <= SONG_LIMITS.tags.maxItems &&
    !tags.some(tag => exceedsLength(tag, MAX_TAG_LENGTH))
  );
}

/** storedValues is undefined for a new song. An imported song may go on lacking its key or tempo. */
export function createSongSchema(storedValues: SongFormValues | undefined) {
  const tempo = createIntegerTextSchema(SONG_LIMITS.tempo);
  const tagLimits = {maxCount: SONG_LIMITS.tags.maxItems, maxLength: MAX_TAG_LENGTH};
  return yup.object({
    title: createTextSchema(SONG_LIMITS.title),
    artist: createTextSchema(SONG_LIMITS.artist),
    key:
      storedValues?.key === ''
        ? yup.string()
        : yup.string().required(i18n.t('songs.editor.keyRequired')),
    tempo:
      storedValues?.tempo === '' ? tempo : tempo.required(i18n.t('songs.editor.tempoRequired')),
    duration: yup
      .string()
      .test('duration', i18n.t('songs.editor.durationInvalid'), isValidDuration),
    lyrics: createTextSchema(SONG_LIMITS.lyrics),
    notes: createTextSchema(SONG_LIMITS.notes),
    tags: yup.string().test('tags', i18n.t('songs.editor.tagsInvalid', tagLimits), isValidTagList),
  });
}

/**
 * Returns values with lyrics. Several lines pasted at once get their chords in brackets, and a whole
 * song pasted into empty lyrics also fills the other fields.
 */
export function applyLyricsChange(values: SongFormValues, lyrics: string): SongFormValues {
  const {prefix, insertedText, suffix} = findInsertion(values.lyrics, lyrics);
  if (!insertedText.trim().includes('\n')) {
    return {...values, lyrics};
  }
  const song = (prefix + suffix).trim() === '' ? parsePastedSong(insertedText) : null;
  // Under another title, the pasted first line is more likely lyrics, and must not be dropped.
  const isSameTitle = [song?.title.toLowerCase(), ''].includes(values.title.trim().toLowerCase());
  if (!song || (song.title !== '' && !isSameTitle)) {
    return {...values, lyrics: prefix + convertChordLines(insertedText) + suffix};
  }
  const pastedValues = toFormValues(toSongFields(song));
  return {
    ...values,
    ...pickBy(pastedValues),
    lyrics: song.lyrics,
    notes: [values.notes, pastedValues.notes].filter(Boolean).join('\n'),
    tags: [values.tags, pastedValues.tags].filter(Boolean).join(', '),
  };
}

/** A TextInput reports no paste event, so the pasted text is what differs between its two values. */
function findInsertion(previousText: string, text: string) {
  const maxSharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previousText[prefixLength] === text[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const suffixIndex = text.length - suffixLength;
  return {
    prefix: text.slice(0, prefixLength),
    insertedText: text.slice(prefixLength, suffixIndex),
    suffix: text.slice(suffixIndex),
  };
}
