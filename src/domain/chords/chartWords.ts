import type {ChartSegment} from './chart';

/** Segments that stay on one row when a line wraps. */
export type ChartWord = ChartSegment[];

/** The width of a chord's character in characters of lyrics: chords are bold and mostly capitals. */
const SYMBOL_WIDTH_RATIO = 1.25;

/** Chinese and Japanese have no spaces, and wrap after any character. */
const BREAK_CHARACTERS = '\\s\\u3040-\\u30ff\\u3400-\\u9fff';
const PIECE_PATTERN = new RegExp(`[^${BREAK_CHARACTERS}]*(?:[${BREAK_CHARACTERS}]\\s*|$)`, 'g');
const WORD_END_PATTERN = new RegExp(`[${BREAK_CHARACTERS}]$`);

/**
 * Splits a lyric line at the points where it may wrap. A chord inside a word never splits it,
 * and a chord that is wider than its word extends over the following words instead of spacing them.
 */
export function splitIntoWords(segments: ChartSegment[]): ChartWord[] {
  const words: ChartWord[] = [];
  let isWordOpen = false;
  for (const piece of segments.flatMap(splitSegment)) {
    if (isWordOpen) {
      words[words.length - 1].push(piece);
    } else {
      words.push([piece]);
    }
    isWordOpen = piece.text !== '' && !WORD_END_PATTERN.test(piece.text);
  }
  return words;
}

function splitSegment(segment: ChartSegment): ChartSegment[] {
  const symbolLength = (segment.chord ?? segment.annotation ?? '').length * SYMBOL_WIDTH_RATIO;
  const firstPiece = {...segment, text: ''};
  const pieces: ChartSegment[] = [firstPiece];
  for (const text of segment.text.match(PIECE_PATTERN) ?? []) {
    if (firstPiece.text.trimEnd().length <= symbolLength) {
      firstPiece.text += text;
    } else if (text) {
      pieces.push({text});
    }
  }
  return pieces;
}
