import type {fieldLimits} from '../services/api/fieldLimits.generated';
import {countCodePoints} from './text';

/** The contract's limits. The literal types make any difference from the contract a compile error. */
export const SONG_LIMITS: typeof fieldLimits.SongFields = {
  title: {minLength: 1, maxLength: 100},
  artist: {maxLength: 100},
  key: {maxLength: 3},
  tempo: {minimum: 20, maximum: 300},
  durationSec: {minimum: 1, maximum: 7200},
  lyrics: {maxLength: 50000},
  notes: {maxLength: 5000},
  tags: {maxItems: 20},
};

export const MAX_TAG_LENGTH = 30;
export const MAX_SONG_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_SONG_COUNT = 2000;

export function exceedsLength(text: string, maxCodePointCount: number): boolean {
  return text.length > maxCodePointCount && countCodePoints(text) > maxCodePointCount;
}
