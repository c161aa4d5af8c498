import type {PdfFontName} from './types';

export interface TextStyle {
  font: PdfFontName;
  /** In points, like every length of a layout. */
  size: number;
  color?: 'muted' | 'chord';
}

export type MeasureText = (text: string, style: TextStyle) => number;

/** Soft hyphens, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|\ufe0e|\ufe0f/g;

/** Returns text in the form that the fonts cover: composed, on one line, with ASCII accidentals. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\s/g, ' ')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b');
}

/** Splits text into lines of at most maxWidth, between words, and inside a word that is wider than a line. */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  const isTooWide = (line: string) => measureText(line.trimEnd(), style) > maxWidth;
  const words = normalizeText(text).match(/\S+\s*/g) ?? [];
  const lines = [''];
  for (const piece of words.flatMap(word => (isTooWide(word) ? [...word] : [word]))) {
    const line = lines[lines.length - 1];
    if (line && isTooWide(line + piece)) {
      lines.push(piece);
    } else {
      lines[lines.length - 1] = line + piece;
    }
  }
  return lines.map(line => line.trim());
}
