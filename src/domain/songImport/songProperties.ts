import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import {parseKey} from '../chords';
import {parseDuration} from '../duration';
import {normalizeSearchText} from '../searchText';
import {exceedsLength, MAX_TAG_LENGTH, SONG_LIMITS} from '../songLimits';
import type {
  ImportedSong,
  ImportProblem,
  ImportProblemCode,
  RawSong,
  SongFileContents,
  SongProperty,
} from './types';

export type SongField = keyof ImportedSong;

/** The names that files and spreadsheet columns give each field, normalized and most specific first. */
const FIELD_NAMES: Record<SongField, string> = {
  title:
    'title,song title,song name,track title,track name,song,songs,tune,titel,titre,titulo,titolo,' +
    'lied,cancion,chanson,название,песня,name,track',
  artist:
    'artist,artists,artist name,artist name s,artist s,original artist,performer,band,interpret,' +
    'kunstler,artiste,artista,исполнитель,by,subtitle,author',
  key: 'key,our key,song key,tonart,tonalite,tonalidad,tono,tom,тональность,original key',
  tempo: 'bpm,tempo,tempo bpm,темп',
  durationSec:
    'duration,length,song length,track duration,runtime,running time,dauer,lange,duree,duracion,' +
    'durata,длительность,time',
  lyrics: 'lyrics,chart,chordpro,text',
  notes: 'notes,note,comments,comment,remarks,notizen',
  tags: 'tags,tag,keywords,genre,genres,topic,topics',
};

const FIELD_MATCHES = new Map(
  Object.entries(FIELD_NAMES).flatMap(([field, names]) =>
    names.split(',').map((name, rank) => [name, {field: field as SongField, rank}] as const),
  ),
);

function findFieldMatch(propertyName: string) {
  const nameWithoutUnit = propertyName.replace(/[([].*/, '').replace(/[ _](?:secs?|seconds)$/i, '');
  return FIELD_MATCHES.get(normalizeSearchText(nameWithoutUnit));
}

/** Returns the field that propertyName stands for, such as "tempo" for "BPM". */
export function findSongField(propertyName: string): SongField | undefined {
  return findFieldMatch(propertyName)?.field;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

const PLACEHOLDER_PATTERN = /^(?:[-–—?]*|n\/a|tb[acd])$/i;
const TIME_SIGNATURE_PATTERN = /^\d+\/\d+$/;

function parseTempo(tempoText: string): number | null {
  const match = /^(?:[♩q] ?= ?|~ ?|ca?\. ?|bpm ?)?(\d+(?:[.,]\d{1,2}|\.\d+)?) ?(?:bpm)?$/i.exec(
    tempoText,
  );
  return match && Math.round(Number(match[1].replace(',', '.')));
}

function filterByRange(value: number | null, range: {minimum: number; maximum: number}) {
  return value !== null && value >= range.minimum && value <= range.maximum ? value : null;
}

/** Interprets the properties of one song. Whatever fits no field is kept in the notes. */
class SongBuilder {
  readonly problems: ImportProblem[] = [];
  readonly song: ImportedSong;

  constructor(lyrics: string) {
    this.song = {
      title: '',
      artist: null,
      key: null,
      tempo: null,
      durationSec: null,
      lyrics,
      notes: '',
      tags: [],
    };
  }

  addProperty(property: SongProperty, field: SongField | undefined): void {
    const value = collapseSpaces(property.value);
    if (field === 'notes') {
      this.addNote(property.value.trim());
    } else if (field === 'tags') {
      this.addTag({name: property.name, value});
    } else if (!field || field === 'lyrics' || this.song[field]) {
      this.addPropertyNote(property);
    } else if (field === 'title' || field === 'artist') {
      this.setText(field, {name: property.name, value});
    } else if (!PLACEHOLDER_PATTERN.test(value)) {
      this.setMusicalValue(field, {name: property.name, value: value.normalize('NFKC')});
    }
  }

  private setText(field: 'title' | 'artist', property: SongProperty): void {
    const {maxLength} = SONG_LIMITS[field];
    this.song[field] = Array.from(property.value).slice(0, maxLength).join('').trim();
    if (exceedsLength(property.value, maxLength)) {
      this.rejectProperty('text_too_long', property);
    }
  }

  private setMusicalValue(field: 'key' | 'tempo' | 'durationSec', property: SongProperty): void {
    const {song} = this;
    if (field === 'key') {
      const [keyText, capoText] = property.value.split(/[\s,(]+(?=capo)/i);
      song.key = parseKey(keyText.replace(/^\[(.*)\]$/, '$1'));
      if (song.key && capoText) {
        this.addNote(upperFirst(capoText.replace(/\)$/, '')));
      }
    } else if (field === 'tempo') {
      song.tempo = filterByRange(parseTempo(property.value), SONG_LIMITS.tempo);
    } else if (TIME_SIGNATURE_PATTERN.test(property.value)) {
      this.addPropertyNote(property);
      return;
    } else {
      song.durationSec = filterByRange(parseDuration(property.value), SONG_LIMITS.durationSec);
    }
    if (song[field] === null) {
      this.rejectProperty(
        field === 'durationSec' ? 'invalid_duration' : `invalid_${field}`,
        property,
      );
    }
  }

  private addTag(property: SongProperty): void {
    const {tags} = this.song;
    if (tags.length >= SONG_LIMITS.tags.maxItems || exceedsLength(property.value, MAX_TAG_LENGTH)) {
      this.rejectProperty('invalid_tag', property);
    } else if (!tags.includes(property.value)) {
      tags.push(property.value);
    }
  }

  private rejectProperty(code: ImportProblemCode, property: SongProperty): void {
    this.problems.push({code, value: property.value});
    this.addPropertyNote(property);
  }

  private addPropertyNote({name, value}: SongProperty): void {
    this.addNote(name ? `${upperFirst(name)}: ${value.trim()}` : value.trim());
  }

  private addNote(text: string): void {
    this.song.notes += this.song.notes ? `\n${text}` : text;
  }
}

/** Returns the song of rawSong with its problems. Of two names for a field, the more specific wins. */
export function interpretSong(rawSong: RawSong): {song: ImportedSong; problems: ImportProblem[]} {
  const builder = new SongBuilder(rawSong.lyrics);
  const properties = rawSong.properties
    .filter(property => property.value.trim() !== '')
    .map(property => ({property, match: findFieldMatch(property.name)}));
  for (const {property, match} of sortBy(properties, entry => entry.match?.rank)) {
    builder.addProperty(property, match?.field);
  }
  return {song: builder.song, problems: builder.problems};
}

/** Returns the song of rawSong, unless it is past a limit. defaultTitle serves when it names none. */
export function buildSong(rawSong: RawSong, defaultTitle: string): SongFileContents {
  const {song, problems} = interpretSong(rawSong);
  song.title ||= Array.from(defaultTitle).slice(0, SONG_LIMITS.title.maxLength).join('');
  const {title} = song;
  if (!title) {
    return {songs: [], problems: [{code: 'missing_title'}]};
  }
  for (const field of ['lyrics', 'notes'] as const) {
    if (exceedsLength(song[field], SONG_LIMITS[field].maxLength)) {
      return {songs: [], problems: [{code: `${field}_too_long`, title}]};
    }
  }
  return {songs: [song], problems: problems.map(problem => ({...problem, title}))};
}

/** Returns a property for each tag of a list such as "Cover, Ballad", and any other property as it is. */
export function splitTagList(property: SongProperty): SongProperty[] {
  return findSongField(property.name) === 'tags'
    ? property.value.split(/[,;]/).map(value => ({...property, value}))
    : [property];
}

export function mergeContents(parts: SongFileContents[]): SongFileContents {
  return {
    songs: parts.flatMap(part => part.songs),
    problems: parts.flatMap(part => part.problems),
  };
}
