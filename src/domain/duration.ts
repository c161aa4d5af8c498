const CLOCK_PATTERN = /^(?:(\d{1,2}):(?=\d\d?:))?(\d{1,3})[:'’′]([0-5]\d)(?:[.,]\d+|["”″])?$/;
const UNIT_PATTERN =
  /^(?:(\d+)\s?(?:m|mins?|minutes?)\.?)?\s?(?:(\d+)\s?(?:s|secs?|seconds?)?\.?)?$/i;

/** Returns "3:48", or "1:02:05" from one hour up. */
export function formatDuration(durationSec: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padNumber(durationSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/**
 * Returns the seconds in durationText: "3:45", "0:03:45", "3'45", "3m 45s" or bare seconds.
 * Returns null for anything else, including "3.45", which could be 3:45 or 3:27.
 */
export function parseDuration(durationText: string): number | null {
  const text = durationText.trim().replace(/(:\d\d)\s?min\.?$/i, '$1');
  const clock = CLOCK_PATTERN.exec(text);
  if (clock) {
    return Number(clock[1] ?? 0) * 3600 + Number(clock[2]) * 60 + Number(clock[3]);
  }
  const units = text ? UNIT_PATTERN.exec(text) : null;
  return units && Number(units[1] ?? 0) * 60 + Number(units[2] ?? 0);
}
