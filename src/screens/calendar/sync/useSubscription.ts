import {useCallback, useEffect, useState} from 'react';
import {callApi} from '../../../core/callApi';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {selectActiveBandId} from '../../../core/resources/resourceSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks';
import type {CalendarSubscription} from '../../../services/api';

/** The user's feed link. It is a secret, so it is fetched and never cached. */
export function useSubscription() {
  const dispatch = useAppDispatch();
  const bandId = useAppSelector(selectActiveBandId);
  const serverUrl = useAppSelector(state => state.session.serverUrl);
  const isOffline = useAppSelector(selectIsOffline);
  const [subscription, setSubscription] = useState<CalendarSubscription>();
  const [loadError, setLoadError] = useState<unknown>();

  const loadSubscription = useCallback(() => {
    setLoadError(undefined);
    dispatch(callApi('getCalendarSubscription', {bandId})).then(setSubscription, setLoadError);
  }, [bandId, dispatch]);
  const isLoaded = subscription !== undefined;
  useEffect(() => {
    if (!isOffline && !isLoaded) {
      loadSubscription();
    }
  }, [isLoaded, isOffline, loadSubscription]);

  return {
    isLoaded,
    feedUrl: subscription?.feedPath && serverUrl + subscription.feedPath,
    loadError,
    loadSubscription,
    async createLink() {
      setSubscription(await dispatch(callApi('replaceCalendarSubscription', {bandId})));
    },
    async revokeLink() {
      await dispatch(callApi('revokeCalendarSubscription', {bandId}));
      setSubscription({});
    },
  };
}
