import clamp from 'lodash/clamp';
import {SONG_LIMITS} from './songLimits';
import {MINUTE_MS} from './timeUnits';

const {minimum: MIN_TEMPO, maximum: MAX_TEMPO} = SONG_LIMITS.tempo;
const MAX_TAP_COUNT = 8;

/** Returns the recent tap times with tapTimeMs added. A pause longer than the slowest beat restarts them. */
export function addTap(tapTimesMs: number[], tapTimeMs: number): number[] {
  const pauseMs = tapTimeMs - (tapTimesMs.at(-1) ?? tapTimeMs);
  return pauseMs > MINUTE_MS / MIN_TEMPO
    ? [tapTimeMs]
    : [...tapTimesMs, tapTimeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the mean tempo of tapTimesMs in BPM, or null for fewer than two taps. */
export function calculateTempo(tapTimesMs: number[]): number | null {
  const beatCount = tapTimesMs.length - 1;
  if (beatCount < 1) {
    return null;
  }
  const beatMs = (tapTimesMs[beatCount] - tapTimesMs[0]) / beatCount;
  return clamp(Math.round(MINUTE_MS / beatMs), MIN_TEMPO, MAX_TEMPO);
}
