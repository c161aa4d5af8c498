import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import type {SetlistItem} from '../../services/api/api.generated';

/** An item whose position is its index. */
export type OrderedItem = Omit<SetlistItem, 'position'>;

/** The part of a setlist that members edit. */
export interface SetlistContent {
  name: string;
  items: OrderedItem[];
}

/** Returns name and items without position and without the empty values that the server drops. */
export function getSetlistContent({name, items}: SetlistContent): SetlistContent {
  return {
    name,
    items: items.map(item => ({
      ...pickBy(omit(item, 'position'), value => value !== undefined && value !== ''),
      id: item.id,
      type: item.type,
    })),
  };
}

export function isSameContent(left: SetlistContent, right: SetlistContent): boolean {
  return isEqual(getSetlistContent(left), getSetlistContent(right));
}

/** Returns items with the item at fromIndex moved to toIndex, or items itself when toIndex is out of range. */
export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  if (toIndex < 0 || toIndex >= items.length) {
    return items;
  }
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
