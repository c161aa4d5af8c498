import memoize from 'lodash/memoize';
import {Interval, Key, Note} from 'tonal';
import {getTonic, isMinorKey, normalizeNoteName, parseKey} from './keys';

const ACCIDENTAL = '[#b♯♭]';
const QUALITY = '(?:maj|Maj|MAJ|ma(?=\\d)|min|mi|m|M|dim|aug|o(?=7)|[Δ∆△^°ºø+-])';
const DEGREE = '(?:11|13|69|[2-79])(?!\\d)';
const DEGREE_PREFIX = `(?:/?maj|Maj|M|[Δ∆△]|[Ss]us|[Aa]dd${ACCIDENTAL}?|omit|no|dim|aug|${ACCIDENTAL}|[/+-])`;
const MODIFIER = `(?:${DEGREE_PREFIX}?${DEGREE}|(?:sus|alt|aug|maj|M|[+-])(?!\\d))`;
const SUFFIX = `${QUALITY}?(?:${MODIFIER}|\\(${MODIFIER}(?:[,/]?${MODIFIER})*\\))*`;
const CHORD_PATTERN = new RegExp(
  `^([A-H]${ACCIDENTAL}?)(${SUFFIX})(?:/([A-Ha-h]${ACCIDENTAL}?))?$`,
);
const DECORATION_PATTERN = /^\((.+)\)$|^(.+?)\*+$/;
const NO_CHORD_PATTERN = /^\(?(?:N\.C\.?|NC|N\/C|n\.c\.)\)?$/;
const MAX_CHORD_LENGTH = 24;

interface ParsedChord {
  /** The symbol without the parentheses of an optional chord or a footnote's asterisks. */
  symbol: string;
  root: string;
  suffix: string;
  bass?: string;
}

function parseChord(token: string): ParsedChord | null {
  if (token.length > MAX_CHORD_LENGTH) {
    return null;
  }
  const decorated = DECORATION_PATTERN.exec(token);
  const symbol = decorated?.[1] ?? decorated?.[2] ?? token;
  const match = CHORD_PATTERN.exec(symbol);
  return match && {symbol, root: match[1], suffix: match[2], bass: match[3]};
}

/** Reports whether the whole of token is a chord symbol or "N.C.". */
export function isChord(token: string): boolean {
  return NO_CHORD_PATTERN.test(token) || parseChord(token) !== null;
}

/** Returns the key whose tonic chord is chord, or null when chord has no root. */
export function getChordKey(chord: string): string | null {
  const parsed = parseChord(chord);
  if (!parsed) {
    return null;
  }
  return normalizeNoteName(parsed.root) + (/^(?:m(?!a)|-)/.test(parsed.suffix) ? 'm' : '');
}

/** Returns chord as it is written in targetKey. Text that is not a chord is returned unchanged. */
export function transposeChord(chord: string, sourceKey: string, targetKey: string): string {
  const parsed = parseChord(chord);
  const source = parseKey(sourceKey);
  const target = parseKey(targetKey);
  if (!parsed || !source || !target || source === target) {
    return chord;
  }
  const root = transposeNote(parsed.root, source, target);
  const bass = parsed.bass ? `/${transposeNote(parsed.bass, source, target)}` : '';
  return chord.replace(parsed.symbol, root + parsed.suffix + bass);
}

const getScale = memoize((key: string) =>
  isMinorKey(key) ? Key.minorKey(getTonic(key)).natural.scale : Key.majorKey(key).scale,
);

/**
 * A pitch of targetKey's scale takes the scale's spelling, and any other keeps its scale degree.
 * E#, Cb and double accidentals are then simplified to what players read.
 */
function transposeNote(noteName: string, sourceKey: string, targetKey: string): string {
  const interval = Interval.distance(getTonic(sourceKey), getTonic(targetKey));
  const transposed = Note.transpose(normalizeNoteName(noteName), interval);
  const scaleNote = getScale(targetKey).find(note => Note.chroma(note) === Note.chroma(transposed));
  return Note.simplify(scaleNote ?? transposed);
}
