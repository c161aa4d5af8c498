import {useEffect, useState} from 'react';
import {callApi} from '../../../core/callApi';
import {selectActiveBandId} from '../../../core/resources/resourceSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks';
import type {Message} from '../../../services/api';

const DEBOUNCE_MS = 250;

interface SearchState {
  /** The query that the other fields answer. */
  query: string;
  items: Message[];
  nextCursor?: string;
  error?: unknown;
}

export interface MessageSearch extends SearchState {
  loadMore(): void;
  retrySearch(): void;
}

/** Searches as query changes. The previous results stay until the next ones arrive. */
export function useMessageSearch(query: string, channelId: string | undefined): MessageSearch {
  const dispatch = useAppDispatch();
  const bandId = useAppSelector(selectActiveBandId);
  const [state, setState] = useState<SearchState>({query: '', items: []});
  const [request, setRequest] = useState<{query: string; cursor?: string}>({query});
  if (request.query !== query) {
    setRequest({query});
  }

  useEffect(() => {
    let isCurrent = true;
    const storePage = (page: Omit<SearchState, 'query'>) =>
      isCurrent &&
      setState(({items}) => ({
        ...page,
        query: request.query,
        items: request.cursor ? [...items, ...page.items] : page.items,
      }));
    const timer = setTimeout(() => {
      if (request.query) {
        dispatch(callApi('searchMessages', {bandId, channelId, ...request})).then(
          storePage,
          error => storePage({items: [], error}),
        );
      } else {
        storePage({items: []});
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [bandId, channelId, dispatch, request]);

  return {
    ...state,
    loadMore() {
      if (state.query === query && state.nextCursor && state.nextCursor !== request.cursor) {
        setRequest({query, cursor: state.nextCursor});
      }
    },
    retrySearch: () => setRequest({...request}),
  };
}
