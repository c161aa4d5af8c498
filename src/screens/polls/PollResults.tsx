import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AvatarStack, Card, flexStyles, Icon, Row, RowCard, StatusTag, Text} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {listNonVoterIds, tallyVotes} from '../../domain/polls';
import type {OptionResult} from '../../domain/polls';
import {useAppSelector, useMemberNames} from '../../hooks';
import type {Poll} from '../../services/api';
import {createStyles, radii} from '../../theme';

interface PollResultsProps {
  poll: Poll;
  chosenIds: string[];
  isOpen: boolean;
}

/** Who chose each option, and who has not voted. */
export function PollResults({poll, chosenIds, isOpen}: PollResultsProps) {
  const {t} = useTranslation();
  const {getShortNameOrYou} = useMemberNames();
  const memberIds = useAppSelector(selectActiveMembers).map(member => member.userId);
  const nonVoterIds = listNonVoterIds(poll, memberIds) ?? [];
  const names = nonVoterIds.map(getShortNameOrYou).join(', ');
  return (
    <>
      <RowCard>
        {tallyVotes(poll).map(result => (
          <ResultRow key={result.id} result={result} isChosen={chosenIds.includes(result.id)} />
        ))}
      </RowCard>
      <Card>
        {nonVoterIds.length > 0 ? (
          <Row gap={10}>
            <AvatarStack userIds={nonVoterIds} size={32} maxCount={3} />
            <Text weight="medium" style={flexStyles.fill}>
              {t(isOpen ? 'polls.waitingFor' : 'polls.didNotVote', {names})}
            </Text>
            {isOpen && <Icon name="timer-sand" size={18} color="textMuted" />}
          </Row>
        ) : (
          <Row gap={10}>
            <Icon name="check-circle-outline" color="success" />
            <Text weight="medium" style={flexStyles.fill}>
              {t('polls.everyoneVoted')}
            </Text>
          </Row>
        )}
      </Card>
    </>
  );
}

function ResultRow({result, isChosen}: {result: OptionResult; isChosen: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getShortNameOrYou} = useMemberNames();
  const {text, percent, voterIds, isLeading} = result;
  return (
    <View accessible style={styles.result}>
      <Row>
        <Row isWrapping style={flexStyles.fill}>
          <Text variant={isLeading ? 'subtitle' : 'item'} style={flexStyles.shrink}>
            {text}
          </Text>
          {isChosen && <StatusTag icon="check" label={t('polls.yourVote')} />}
        </Row>
        <Text variant="subtitle" color={isLeading ? 'primary' : 'text'}>
          {percent}%
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, !isLeading && styles.trailingBar, {width: `${percent}%`}]} />
      </View>
      {voterIds.length > 0 && (
        <Row gap={6}>
          <AvatarStack userIds={voterIds} />
          <Text variant="caption" color="textMuted" style={flexStyles.fill}>
            {voterIds.map(getShortNameOrYou).join(', ')}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  result: {gap: 7, paddingVertical: 13},
  track: {height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant},
  bar: {height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary},
  trailingBar: {opacity: 0.45},
}));
