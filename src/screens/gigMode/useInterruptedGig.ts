import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {selectResumableGig} from '../../core/gigMode/gigSelectors';
import type {RootState} from '../../core/types';

/** On mount, returns to the show during which the app ended. */
export function useInterruptedGig(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const [session] = useState(() => selectResumableGig(store.getState(), Date.now()));
  useEffect(() => {
    if (session?.isOpen) {
      navigation.navigate('GigMode', {setlistId: session.setlistId});
    }
  }, [navigation, session]);
}
