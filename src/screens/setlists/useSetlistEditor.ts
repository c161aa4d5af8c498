import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {editSetlist} from '../../core/setlists/setlistThunks';
import {moveItem} from '../../domain/setlists';
import type {OrderedItem} from '../../domain/setlists';
import {showToast, useAppDispatch} from '../../hooks';
import {fieldLimits} from '../../services/api';
import type {Song} from '../../services/api';

const DEFAULT_BREAK_DURATION_SEC = 600;
const {maxItems} = fieldLimits.UpdateSetlistRequest.items;

/** Each edit names items by ID, because another member's edit can change the indexes at any time. */
export interface SetlistEditor {
  renameSetlist(name: string): void;
  addSongs(songs: Song[]): void;
  /** Adds the break at the end unless precedingItemId is given. */
  addBreak(precedingItemId?: string): void;
  moveItemBy(itemId: string, offset: number): void;
  updateItem(itemId: string, changes: Partial<OrderedItem>): void;
  removeItem(itemId: string): void;
}

export function useSetlistEditor(setlistId: string): SetlistEditor {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    const editItems = (getItems: (items: OrderedItem[]) => OrderedItem[]) =>
      dispatch(editSetlist(setlistId, ({items}) => ({items: getItems(items)})));
    const insertItems = (newItems: OrderedItem[], precedingItemId?: string) =>
      editItems(items => {
        if (items.length + newItems.length > maxItems) {
          const text = t('setlists.tooManyRows', {max: maxItems, count: maxItems - items.length});
          showToast(text, 'error');
          return items;
        }
        const precedingIndex = items.findIndex(item => item.id === precedingItemId);
        const index = precedingIndex === -1 ? items.length : precedingIndex + 1;
        return [...items.slice(0, index), ...newItems, ...items.slice(index)];
      });
    return {
      renameSetlist: name => dispatch(editSetlist(setlistId, () => ({name: name.trim()}))),
      addSongs: songs =>
        insertItems(songs.map(song => ({id: createUuid(), type: 'song', songId: song.id}))),
      addBreak: precedingItemId =>
        insertItems(
          [{id: createUuid(), type: 'break', durationSec: DEFAULT_BREAK_DURATION_SEC}],
          precedingItemId,
        ),
      moveItemBy: (itemId, offset) =>
        editItems(items => {
          const index = items.findIndex(item => item.id === itemId);
          return index === -1 ? items : moveItem(items, index, index + offset);
        }),
      updateItem: (itemId, changes) =>
        editItems(items => items.map(item => (item.id === itemId ? {...item, ...changes} : item))),
      removeItem: itemId => editItems(items => items.filter(item => item.id !== itemId)),
    };
  }, [dispatch, setlistId, t]);
}
