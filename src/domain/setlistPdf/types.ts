import type {BreakRow, SetlistOutline, SongSet} from '../setlists';

export type PdfLayout = 'stageList' | 'chordBook';
export type PaperSize = 'A4' | 'Letter';
export type PdfFontName = 'regular' | 'bold' | 'monospace';

/** The fixed texts of the PDF, in the user's language. */
export interface PdfLabels {
  removedSong: string;
  formatBreak(row: BreakRow): string;
  formatSet(songSet: SongSet): string;
  formatKey(key: string): string;
  formatTempo(tempo: number): string;
  formatContinuedTitle(title: string): string;
}

export interface SetlistDocument {
  layout: PdfLayout;
  paperSize: PaperSize;
  bandName: string;
  setlistName: string;
  dateText: string;
  outline: SetlistOutline;
  labels: PdfLabels;
}

export interface SetlistPdfInput extends SetlistDocument {
  /** TrueType files. */
  fontFiles: Record<PdfFontName, Uint8Array>;
}

/** Characters that no bundled font covers. The PDF shows a replacement mark for each. */
export interface UnsupportedText {
  /** The song title, break label or name in which characters occur. */
  sourceName: string;
  characters: string[];
}

export interface SetlistPdf {
  bytes: Uint8Array;
  pageCount: number;
  unsupportedTexts: UnsupportedText[];
}
