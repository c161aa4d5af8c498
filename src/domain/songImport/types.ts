/** A song as a file gives it. A value that the file lacks is null, never a guess. */
export interface ImportedSong {
  title: string;
  artist: string | null;
  key: string | null;
  tempo: number | null;
  durationSec: number | null;
  lyrics: string;
  notes: string;
  tags: string[];
}

export type ImportProblemCode =
  // No song of the file is imported.
  | 'file_too_large'
  | 'file_unreadable'
  | 'not_text'
  | 'no_songs'
  | 'missing_title_column'
  | 'unclosed_quote'
  | 'too_many_songs'
  // One song is left out.
  | 'missing_title'
  | 'extra_cells'
  | 'lyrics_too_long'
  | 'notes_too_long'
  // The song is imported, with the value in its notes instead of its field.
  | 'invalid_key'
  | 'invalid_tempo'
  | 'invalid_duration'
  | 'invalid_tag'
  | 'text_too_long';

export interface ImportProblem {
  code: ImportProblemCode;
  /** The title of the song concerned. */
  title?: string;
  value?: string;
  /** The spreadsheet row, counted from 1. */
  rowNumber?: number;
}

export interface SongFileContents {
  songs: ImportedSong[];
  problems: ImportProblem[];
}

/** A named value from a directive, a header line or a spreadsheet cell. */
export interface SongProperty {
  name: string;
  value: string;
}

/** A song that is split from its file, with its values still uninterpreted. */
export interface RawSong {
  properties: SongProperty[];
  lyrics: string;
}
