import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ListRow} from '..';
import {selectUserId} from '../../core/session/sessionSlice';
import {getChosenOptionIds, isPollOpen, tallyVotes} from '../../domain/polls';
import {useAppSelector, usePollTexts} from '../../hooks';
import type {Poll} from '../../services/api';

/** A poll in a list: an invitation to vote, the close time after voting, or the outcome. */
export function PollRow({poll, nowMs}: {poll: Poll; nowMs: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCloseTime, formatTurnout} = usePollTexts();
  const userId = useAppSelector(selectUserId);
  const isOpen = isPollOpen(poll, nowMs);
  const needsVote = isOpen && getChosenOptionIds(poll, userId).length === 0;
  const openPoll = () => navigation.navigate('Poll', {pollId: poll.id});

  function formatSubtitle(): string {
    const time = formatCloseTime(poll);
    if (isOpen) {
      return needsVote
        ? `${t('polls.closes', {time})} · ${formatTurnout(poll)}`
        : t('polls.votedCloses', {time});
    }
    const leaders = tallyVotes(poll)
      .filter(result => result.isLeading)
      .map(result => result.text);
    const outcome = leaders.length > 1 ? t('polls.tie', {options: leaders.join(', ')}) : leaders[0];
    return outcome ? `${outcome} · ${formatTurnout(poll)}` : formatTurnout(poll);
  }

  return (
    <ListRow
      title={poll.question}
      subtitle={formatSubtitle()}
      hasChevron={!needsVote}
      onPress={openPoll}
      accessory={
        needsVote && (
          <Button
            variant="tonal"
            size="small"
            label={t('polls.vote')}
            accessibilityLabel={t('polls.voteOn', {question: poll.question})}
            onPress={openPoll}
          />
        )
      }
    />
  );
}
