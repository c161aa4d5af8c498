import memoize from 'lodash/memoize';
import {Note} from 'tonal';

export const SEMITONE_COUNT = 12;

/** The usual spelling of each key, indexed by the pitch class of its tonic. */
export const MAJOR_KEYS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
export const MINOR_KEYS = 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'.split(' ');

const KEY_PATTERN =
  /^([a-h])[ -]?(#|♯|sharp|b|♭|flat)?[ -]?(?:(m|mi|min|minor|moll)|ma|maj|major|dur)?\.?$/i;

/** Returns noteName with an uppercase letter and ASCII accidentals, and with B for H. */
export function normalizeNoteName(noteName: string): string {
  const letter = noteName.charAt(0).toUpperCase().replace('H', 'B');
  const accidental = noteName
    .slice(1)
    .toLowerCase()
    .replace(/♯|sharp/, '#')
    .replace(/♭|flat/, 'b');
  return letter + accidental;
}

/** German names a sharp with "is", as in "Fis", and a flat with "es" or "s", as in "Des" and "As". */
function replaceGermanAccidental(keyText: string): string {
  return keyText.replace(/^([acdfg])is\b/i, '$1#').replace(/^(?:([cdg])es|([ae])s)\b/i, '$1$2b');
}

/** Returns the stored form of keyText ("f# minor" is "F#m"), or null when it names no key. */
export function parseKey(keyText: string): string | null {
  const match = KEY_PATTERN.exec(replaceGermanAccidental(keyText.trim()));
  if (!match) {
    return null;
  }
  const [, letter, accidental = '', minorSuffix] = match;
  // "CM" is C major.
  const isMinor = minorSuffix !== undefined && minorSuffix !== 'M';
  return normalizeNoteName(letter + accidental) + (isMinor ? 'm' : '');
}

export function isMinorKey(key: string): boolean {
  return key.endsWith('m');
}

export function getTonic(key: string): string {
  return isMinorKey(key) ? key.slice(0, -1) : key;
}

/** Returns key moved by semitoneCount, in its usual spelling. Whole octaves return key as given. */
export function shiftKey(key: string, semitoneCount: number): string {
  return semitoneCount % SEMITONE_COUNT === 0 ? key : spellKey(key, semitoneCount);
}

/**
 * Returns one spelling for enharmonic keys: "A#" and "Bb" both give "Bb".
 * It is memoized, because sorting and filtering call it for every song.
 */
export const getCanonicalKey = memoize((key: string): string => spellKey(key, 0));

function spellKey(key: string, semitoneCount: number): string {
  const keys = isMinorKey(key) ? MINOR_KEYS : MAJOR_KEYS;
  return keys[wrapPitchClass(getPitchClass(key) + semitoneCount)];
}

function getPitchClass(key: string): number {
  return Note.chroma(getTonic(key));
}

function wrapPitchClass(semitoneCount: number): number {
  return ((semitoneCount % SEMITONE_COUNT) + SEMITONE_COUNT) % SEMITONE_COUNT;
}
