import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

interface BatchLimits<Item> {
  maxItemCount: number;
  /** The limit on the UTF-8 size of a batch's serialized items. */
  maxByteCount: number;
  serializeItem: (item: Item) => string;
}

/** Splits items, in order, into as few batches as stay within limits. */
export function splitIntoBatches<Item>(items: Item[], limits: BatchLimits<Item>): Item[][] {
  const batches: Item[][] = [];
  let batchByteCount = 0;
  for (const item of items) {
    const byteCount = utf8fromStringLoose(limits.serializeItem(item)).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < limits.maxItemCount &&
      batchByteCount + byteCount <= limits.maxByteCount
    ) {
      batch.push(item);
      batchByteCount += byteCount;
    } else {
      batches.push([item]);
      batchByteCount = byteCount;
    }
  }
  return batches;
}
