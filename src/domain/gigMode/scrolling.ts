import clamp from 'lodash/clamp';

export type Direction = 1 | -1;

export interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

/** A page turn keeps the last lines in view. */
const PAGE_RATIO = 0.75;
/** A step keeps the line being sung in view. */
const STEP_RATIO = 0.25;
/** Less remaining distance than this is padding, not an unread line. */
const EDGE_TOLERANCE = 12;
/** Auto-scroll holds still for this share of the song at each end, while the first and last lines are sung. */
const HOLD_RATIO = 0.12;

export function getMaxOffset({viewportHeight, contentHeight}: ScrollMetrics): number {
  return Math.max(0, contentHeight - viewportHeight);
}

/** Returns the offset after one page turn, or null at the edge, where a pedal changes the song instead. */
export function getPageOffset(metrics: ScrollMetrics, direction: Direction): number | null {
  const maxOffset = getMaxOffset(metrics);
  const remainingDistance = direction === 1 ? maxOffset - metrics.offset : metrics.offset;
  if (remainingDistance <= EDGE_TOLERANCE) {
    return null;
  }
  return clamp(metrics.offset + direction * metrics.viewportHeight * PAGE_RATIO, 0, maxOffset);
}

/** Returns how far auto-scroll moves between fromMs and toMs, which count from its start. */
export function getAutoScrollDistance(
  metrics: ScrollMetrics,
  durationSec: number,
  fromMs: number,
  toMs: number,
): number {
  const durationMs = durationSec * 1000;
  // A chart that is already scrolled is past its first lines.
  const startMs = metrics.offset > EDGE_TOLERANCE ? 0 : durationMs * HOLD_RATIO;
  const movingMs = Math.max(0, toMs - Math.max(fromMs, startMs));
  return (getMaxOffset(metrics) * movingMs) / (durationMs * (1 - 2 * HOLD_RATIO));
}

/** Returns the distance that auto-scroll moves at a time when motion is reduced. */
export function getAutoScrollStep(metrics: ScrollMetrics): number {
  return Math.min(metrics.viewportHeight * STEP_RATIO, getMaxOffset(metrics) - metrics.offset);
}
