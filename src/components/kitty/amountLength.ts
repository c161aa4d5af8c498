const MAX_SHORT_AMOUNT_LENGTH = 14;

/** The text scale up to which a long amount stays on one line. */
export const MAX_LONG_AMOUNT_SCALE = 1.4;

/** Whether amountText needs a line of its own, and smaller type so that it does not wrap between digits. */
export function isLongAmount(amountText: string): boolean {
  return amountText.length > MAX_SHORT_AMOUNT_LENGTH;
}
