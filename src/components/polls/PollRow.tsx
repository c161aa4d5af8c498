import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ListRow} from '..';
import {selectUserId} from '../../core/session/sessionSlice';
import {getChosenOptionIds, isPollOpen, listLeadingOptions} from '../../domain/polls';
import {joinDetails} from '../../domain/text';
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
        ? joinDetails(t('polls.closes', {time}), formatTurnout(poll))
        : t('polls.votedCloses', {time});
    }
    const [winner, ...tiedOptions] = listLeadingOptions(poll).map(result => result.text);
    const outcome =
      tiedOptions.length > 0
        ? t('polls.tie', {options: [winner, ...tiedOptions].join(', ')})
        : winner && t('polls.winner', {option: winner});
    return joinDetails(outcome, formatTurnout(poll));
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
