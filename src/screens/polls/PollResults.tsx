import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, flexStyles, Icon, Row, RowCard, StatusTag, Text} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {listNonVoterIds, tallyVotes} from '../../domain/polls';
import type {OptionResult} from '../../domain/polls';
import {useAppSelector} from '../../hooks';
import type {Poll} from '../../services/api';
import {createStyles, radii} from '../../theme';
import {VoterSummary} from './VoterSummary';

interface PollResultsProps {
  poll: Poll;
  chosenIds: string[];
  isOpen: boolean;
}

/** Who chose each option, and who has not voted. */
export function PollResults({poll, chosenIds, isOpen}: PollResultsProps) {
  const {t} = useTranslation();
  const memberIds = useAppSelector(selectActiveMembers).map(member => member.userId);
  const nonVoterIds = listNonVoterIds(poll, memberIds) ?? [];
  return (
    <>
      <RowCard>
        {tallyVotes(poll).map(result => (
          <ResultRow key={result.id} result={result} isChosen={chosenIds.includes(result.id)} />
        ))}
      </RowCard>
      <Card>
        {nonVoterIds.length > 0 ? (
          <VoterSummary
            userIds={nonVoterIds}
            sheetTitle={t('polls.notVoted')}
            formatText={names => t(isOpen ? 'polls.waitingFor' : 'polls.didNotVote', {names})}
            avatarSize={32}
            weight="medium"
          />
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
  const {text, percent, voterIds, isLeading} = result;
  return (
    <View style={styles.result}>
      <Row accessible>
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
        <VoterSummary userIds={voterIds} sheetTitle={text} variant="caption" color="textMuted" />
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
