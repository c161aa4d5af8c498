import {MINUTE_MS} from '../timeUnits';

/** The share of a beat over which the flash fades. */
const FLASH_BEAT_RATIO = 0.6;

/**
 * Returns the brightness of the flash, from 1 on the beat down to 0, elapsedMs after the first beat.
 * It depends on the clock alone, so late frames never add up to a drift.
 */
export function getFlashIntensity(elapsedMs: number, tempo: number): number {
  'worklet';
  const beatPhase = ((elapsedMs * tempo) / MINUTE_MS) % 1;
  return Math.max(0, 1 - beatPhase / FLASH_BEAT_RATIO);
}
