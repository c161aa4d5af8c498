import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionBar,
  Button,
  flexStyles,
  MissingRecordScreen,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../components';
import {selectCanManage} from '../../core/bands/bandSelectors';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {setPollVote} from '../../core/polls/pollThunks';
import {selectUserId} from '../../core/session/sessionSlice';
import {getChosenOptionIds, isPollOpen} from '../../domain/polls';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useMemberNames,
  useNow,
  useRecord,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import type {Poll} from '../../services/api';
import {Ballot} from './Ballot';
import {PollHero} from './PollHero';
import {PollMenu} from './PollMenu';
import {PollResults} from './PollResults';

const CLOCK_INTERVAL_MS = 1000;

export function PollScreen({route}: ScreenProps<'Poll'>) {
  const {t} = useTranslation();
  const poll = useRecord('polls', route.params.pollId);
  return poll ? (
    <PollDetail key={poll.id} poll={poll} />
  ) : (
    <MissingRecordScreen
      headerTitle={t('polls.poll')}
      icon="poll"
      title={t('polls.removedTitle')}
      text={t('polls.removedText')}
    />
  );
}

function PollDetail({poll}: {poll: Poll}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const {runAction, isRunning} = useAction();
  const userId = useAppSelector(selectUserId);
  const canManage = useAppSelector(state => selectCanManage(state, poll));
  const isOffline = useAppSelector(selectIsOffline);
  const isOpen = isPollOpen(poll, useNow(CLOCK_INTERVAL_MS));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  /** The selection that is not yet sent, while the user votes or changes their vote. */
  const [draftIds, setDraftIds] = useState<string[]>();
  const chosenIds = getChosenOptionIds(poll, userId);
  const hasVoted = chosenIds.length > 0;
  const showsResults = isOpen ? hasVoted && !draftIds : hasVoted || poll.status === 'closed';
  const selectedIds = draftIds ?? [];

  async function submitVote() {
    if (await runAction(() => dispatch(setPollVote(poll, selectedIds)))) {
      setDraftIds(undefined);
    }
  }

  function renderActions() {
    if (!isOpen) {
      return (
        <Button
          variant="neutral"
          icon="lock-outline"
          label={t('polls.votingClosed')}
          isDisabled
          onPress={submitVote}
        />
      );
    }
    if (showsResults) {
      return (
        <Button
          variant="tonal"
          label={t('polls.changeVote')}
          isDisabled={isOffline}
          onPress={() => setDraftIds(chosenIds)}
        />
      );
    }
    return (
      <Row isWrapping>
        {hasVoted && (
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={() => setDraftIds(undefined)}
            style={flexStyles.grow}
          />
        )}
        <Button
          label={t(hasVoted ? 'polls.saveVote' : 'polls.vote')}
          isDisabled={isOffline || selectedIds.length === 0}
          isLoading={isRunning}
          style={flexStyles.grow}
          onPress={submitVote}
        />
      </Row>
    );
  }

  return (
    <>
      <Screen
        isRefreshable
        offlineText={isOpen ? t('polls.offlineText') : undefined}
        header={
          <ScreenHeader
            title={t('polls.poll')}
            subtitle={t('polls.askedBy', {name: getShortName(poll.createdBy)})}
            actions={
              canManage
                ? [
                    {
                      icon: 'dots-vertical',
                      label: t('common.moreOptions'),
                      onPress: () => setIsMenuOpen(true),
                    },
                  ]
                : []
            }
          />
        }
        hero={<PollHero poll={poll} isOpen={isOpen} />}
        footer={<ActionBar>{renderActions()}</ActionBar>}>
        {showsResults ? (
          <PollResults poll={poll} chosenIds={chosenIds} isOpen={isOpen} />
        ) : (
          <>
            <Ballot
              poll={poll}
              selectedIds={selectedIds}
              isDisabled={!isOpen}
              onChange={setDraftIds}
            />
            {!hasVoted && (
              <Text variant="caption" color="textMuted" align="center">
                {t(isOpen ? 'polls.resultsHint' : 'polls.counting')}
              </Text>
            )}
          </>
        )}
      </Screen>
      <PollMenu
        poll={poll}
        isPollOpen={isOpen}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
