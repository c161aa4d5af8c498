import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Divider} from '../../components';
import {PollRow} from '../../components/polls/PollRow';
import {selectOpenPolls} from '../../core/polls/pollSelectors';
import {useAppSelector, useNow} from '../../hooks';
import {CardLabel} from './CardLabel';

const MAX_POLL_COUNT = 3;

/** Renders nothing while no poll is open. */
export function OpenPollsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const polls = useAppSelector(state => selectOpenPolls(state, nowMs));
  if (polls.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <CardLabel icon="poll" label={t('polls.openCount', {count: polls.length})} />
      {polls.slice(0, MAX_POLL_COUNT).map((poll, index) => (
        <View key={poll.id}>
          {index > 0 && <Divider />}
          <PollRow poll={poll} nowMs={nowMs} />
        </View>
      ))}
      {polls.length > MAX_POLL_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t('polls.seeAll')}
          onPress={() => navigation.navigate('Polls')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingBottom: 4}});
