import {selectOwnReply} from '../../core/calendar/calendarSelectors';
import {setAnswer} from '../../core/calendar/eventThunks';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {Event, RsvpAnswer} from '../../services/api';
import type {IconName} from '../display/Icon';
import type {Tone} from '../display/tones';
import {useOptimisticValue} from './useOptimisticValue';

export const answers: RsvpAnswer[] = ['going', 'maybe', 'no'];

export const answerStyles: Record<RsvpAnswer, {icon: IconName; tone: Tone}> = {
  going: {icon: 'check', tone: 'success'},
  maybe: {icon: 'help', tone: 'warning'},
  no: {icon: 'close', tone: 'danger'},
};

/** The user's effective answer to event, and a function that changes it. */
export function useOwnAnswer(event: Event) {
  const dispatch = useAppDispatch();
  const storedAnswer = useAppSelector(state => selectOwnReply(state, event)?.answer);
  return useOptimisticValue(storedAnswer, answer => dispatch(setAnswer(event, answer)));
}
