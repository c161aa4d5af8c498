import {
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import {selectChannel, selectReadMarks} from '../../../core/chat/chatSelectors';
import {viewClosed} from '../../../core/chat/chatSlice';
import {openView} from '../../../core/chat/historyThunks';
import {selectQueuedMessages, toDisplayedMessage} from '../../../core/chat/outboxMessages';
import {selectUserId} from '../../../core/session/sessionSlice';
import type {RootState} from '../../../core/types';
import {countUnread, getReadSequence} from '../../../domain/chat/channelSummary';
import type {MessageRange, RangeScope} from '../../../domain/chat/messageRange';
import {buildMessageRows} from '../../../domain/chat/messageRows';
import type {MessageRow} from '../../../domain/chat/messageRows';
import {useAppDispatch, useAppSelector, useAppStore} from '../../../hooks';

export interface MessageView {
  key: string;
  /** Undefined until the first page is there. */
  range: MessageRange | undefined;
  rows: MessageRow[];
  error: unknown;
  loadView(): Promise<void>;
}

function getUnreadBoundary(state: RootState, {channelId, parentId}: RangeScope): number {
  const channel = selectChannel(state, channelId);
  const userId = selectUserId(state);
  const hasUnread = !parentId && channel && countUnread(channel, userId) > 0;
  return hasUnread ? getReadSequence(channel.readMarks, userId) : Infinity;
}

/** Keeps the messages of scope, around messageId if set, in the store while the component is mounted. */
export function useMessageView(scope: RangeScope, messageId: string | undefined): MessageView {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const key = `${useId()}/${messageId}`;
  const range = useAppSelector(state => state.chat.views[key]) ?? undefined;
  const userId = useAppSelector(selectUserId);
  const readMarks = useAppSelector(state => selectReadMarks(state, scope));
  const queuedItems = useAppSelector(selectQueuedMessages);
  // The divider stays where it was on opening, while the read mark moves on.
  const [unreadAfterSequence] = useState(() => getUnreadBoundary(store.getState(), scope));
  const [error, setError] = useState<unknown>();

  const loadView = useCallback(() => {
    setError(undefined);
    return dispatch(openView(key, scope, messageId)).catch(setError);
  }, [dispatch, key, messageId, scope]);

  // A layout effect puts cached messages into the first frame.
  useLayoutEffect(() => {
    loadView();
    return () => {
      dispatch(viewClosed(key));
    };
  }, [dispatch, key, loadView]);

  const isSocketOpen = useAppSelector(state => state.connection.isSocketOpen);
  const retryFailedLoad = useEffectEvent(() => error && loadView());
  useEffect(() => {
    if (isSocketOpen) {
      retryFailedLoad();
    }
  }, [isSocketOpen]);

  const rows = useMemo(() => {
    const stored = range?.messages.filter(message => message.parentId === scope.parentId) ?? [];
    const queued = queuedItems
      .filter(
        ({payload}) => payload.channelId === scope.channelId && payload.parentId === scope.parentId,
      )
      // message.new arrives before the ack that removes the item.
      .filter(({payload}) => !range?.hasNewer && !stored.some(message => message.id === payload.id))
      .map(item => toDisplayedMessage(item, userId));
    return buildMessageRows([...stored, ...queued], {
      userId,
      readMarks,
      unreadAfterSequence,
      parent: range?.parent,
    });
  }, [queuedItems, range, readMarks, scope, unreadAfterSequence, userId]);

  return {key, range, rows, error, loadView};
}
