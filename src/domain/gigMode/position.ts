import type {GigPosition} from '../../services/api/api.generated';
import type {OrderedItem} from '../setlists';
import type {Direction} from './scrolling';

export function findItemIndex(items: OrderedItem[], position: GigPosition): number {
  return items.findIndex(item => item.id === position.itemId);
}

/**
 * Returns the position one step from position, or null past either end. A request sits between its item
 * and the next, so a step leaves it for one of those two.
 */
export function getAdjacentPosition(
  items: OrderedItem[],
  position: GigPosition,
  direction: Direction,
): GigPosition | null {
  if (position.requestedSongId && direction === -1) {
    return {itemId: position.itemId};
  }
  const item: OrderedItem | undefined = items[findItemIndex(items, position) + direction];
  return item ? {itemId: item.id} : null;
}

/**
 * Returns position for newItems. When its item is gone, that is the next of oldItems that remains,
 * else the last of newItems, which must not be empty.
 */
export function remapPosition(
  oldItems: OrderedItem[],
  newItems: OrderedItem[],
  position: GigPosition,
): GigPosition {
  const newIds = new Set(newItems.map(item => item.id));
  const remainingItem = oldItems
    .slice(findItemIndex(oldItems, position))
    .find(item => newIds.has(item.id));
  return {...position, itemId: (remainingItem ?? newItems[newItems.length - 1]).id};
}
