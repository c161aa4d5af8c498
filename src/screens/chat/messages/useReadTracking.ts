import {useIsFocused} from '@react-navigation/native';
import {findLast} from 'lodash';
import {useEffect} from 'react';
import {markRead} from '../../../core/chat/readThunks';
import type {MessageRow} from '../../../domain/chat/messageRows';
import {useAppDispatch, useAppSelector} from '../../../hooks';

/** Marks the rows up to lastVisibleIndex as read while the user can see the screen. */
export function useReadTracking(rows: MessageRow[], lastVisibleIndex: number): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(state => state.connection.isInForeground);
  const message = findLast(
    rows,
    (row, index) => index <= lastVisibleIndex && !row.message.sendState,
  )?.message;

  useEffect(() => {
    if (message && isFocused && isInForeground) {
      dispatch(markRead(message));
    }
  }, [dispatch, isFocused, isInForeground, message]);
}
