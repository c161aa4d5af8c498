import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {selectActiveMembers} from '../core/bands/bandSelectors';
import {listNonVoterIds} from '../domain/polls';
import type {Poll} from '../services/api';
import {countDaysFromToday, useDateFormats} from './useDateFormats';
import {useAppSelector} from './useStore';

export interface PollTexts {
  /** "today 18:00", "Fri 18:00" or "6 Mar 18:00". */
  formatCloseTime(poll: Poll): string;
  /** "4 of 5 voted". */
  formatTurnout(poll: Poll): string;
}

export function usePollTexts(): PollTexts {
  const {t} = useTranslation();
  const {formatDate, formatDay, formatTime} = useDateFormats();
  const memberIds = useAppSelector(selectActiveMembers).map(member => member.userId);

  function formatCloseDay(closesAt: string): string {
    const dayOffset = countDaysFromToday(closesAt);
    if (Math.abs(dayOffset) <= 1) {
      return formatDay(closesAt).toLowerCase();
    }
    return dayOffset > 1 && dayOffset < 7 ? moment(closesAt).format('ddd') : formatDate(closesAt);
  }

  return {
    formatCloseTime: ({closesAt}) => `${formatCloseDay(closesAt)} ${formatTime(closesAt)}`,
    formatTurnout(poll) {
      // The votes of former members still count, so the total can exceed the number of members.
      const nonVoterCount =
        listNonVoterIds(poll, memberIds)?.length ?? Math.max(0, memberIds.length - poll.voterCount);
      return t('polls.turnout', {voted: poll.voterCount, total: poll.voterCount + nonVoterCount});
    },
  };
}
