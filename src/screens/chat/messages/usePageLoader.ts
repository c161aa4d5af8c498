import {useCallback, useRef, useState} from 'react';
import {loadPage} from '../../../core/chat/historyThunks';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import type {PageDirection} from '../../../domain/chat/messageRange';
import {showErrorToast, useAppDispatch, useAppSelector} from '../../../hooks';

export interface PageLoader {
  isLoading: boolean;
  isOffline: boolean;
  /** Does nothing while offline, while a page is loading, and when there is no further page. */
  requestPage(): void;
}

export function usePageLoader(
  viewKey: string,
  direction: PageDirection,
  hasMore: boolean,
): PageLoader {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoading, setIsLoading] = useState(false);
  const isRequestOpen = useRef(false);

  const requestPage = useCallback(async () => {
    if (hasMore && !isOffline && !isRequestOpen.current) {
      isRequestOpen.current = true;
      setIsLoading(true);
      await dispatch(loadPage(viewKey, direction)).catch(showErrorToast);
      isRequestOpen.current = false;
      setIsLoading(false);
    }
  }, [direction, dispatch, hasMore, isOffline, viewKey]);

  return {isLoading, isOffline, requestPage};
}
