import {StackActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../hooks';

const REPEAT_TIMEOUT_MS = 2500;

/**
 * While isEnabled, Android's Back closes the screen only when it is repeated: a song swipe that starts at
 * the edge of the display is the system's Back gesture. Returns a function that closes the screen at once.
 */
export function useBackGuard(isEnabled: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const repeatDeadlineMs = useRef(0);

  usePreventRemove(isEnabled, ({data: {action}}) => {
    if (action.type !== 'GO_BACK' || Date.now() < repeatDeadlineMs.current) {
      navigation.dispatch(action);
    } else {
      repeatDeadlineMs.current = Date.now() + REPEAT_TIMEOUT_MS;
      showToast(t('gig.backAgain'));
    }
  });

  return () => navigation.dispatch(StackActions.pop());
}
