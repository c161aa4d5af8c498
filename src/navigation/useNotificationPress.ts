import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {pressedTargetChanged} from '../core/notifications/notificationsSlice';
import {selectActiveBandId} from '../core/resources/resourceSelectors';
import {useAppDispatch, useAppSelector} from '../hooks';

/** Opens the subject of a tapped notification. It runs in the tabs of a band, once that band is open. */
export function useNotificationPress(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  // The tabs of the previous band render once more when the band changes.
  const [ownBandId] = useState(useAppSelector(selectActiveBandId));
  const target = useAppSelector(state => state.notifications.pressedTarget);

  useEffect(() => {
    if (target?.bandId !== ownBandId) {
      return;
    }
    dispatch(pressedTargetChanged(null));
    const {subjectType, subjectId, channelId = '', parentId} = target;
    if (subjectType === 'announcement') {
      navigation.navigate('Announcements');
    } else if (subjectType === 'event') {
      navigation.dispatch(StackActions.push('EventDetail', {eventId: subjectId}));
    } else {
      navigation.dispatch(
        StackActions.push(parentId ? 'Thread' : 'Conversation', {
          channelId,
          parentId,
          messageId: subjectId,
        }),
      );
    }
  }, [target, ownBandId, dispatch, navigation]);
}
