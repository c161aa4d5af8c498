import {groupBy, sumBy} from 'lodash';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionBar, Button, Card, Hero, ListScreen, ScreenHeader, Text} from '../../components';
import {
  isCounted,
  selectCountedLogs,
  selectPracticeRows,
  selectStreaks,
} from '../../core/practice/practiceSelectors';
import {buildPracticeWeeks} from '../../domain/practice';
import {useAppSelector, useToday} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {HeatMap} from './HeatMap';
import {PracticeLogRow} from './PracticeLogRow';
import {PracticeStats} from './PracticeStats';
import {SongSuggestions} from './SongSuggestions';
import {StreakRing} from './StreakRing';

const WEEK_COUNT = 17;

export function PracticeScreen({navigation}: ScreenProps<'Practice'>) {
  const {t} = useTranslation();
  const today = useToday();
  const rows = useAppSelector(selectPracticeRows);
  const countedLogs = useAppSelector(selectCountedLogs);
  const streaks = useAppSelector(state => selectStreaks(state, today));
  const weeks = useMemo(
    () => buildPracticeWeeks(countedLogs, today, WEEK_COUNT),
    [countedLogs, today],
  );
  const sections = useMemo(
    () =>
      Object.values(groupBy(rows, row => row.date.slice(0, 'YYYY-MM'.length))).map(items => ({
        title: moment(items[0].date).format('MMMM YYYY'),
        detail: t('practice.minutesValue', {minutes: sumBy(items.filter(isCounted), 'minutes')}),
        items,
      })),
    [rows, t],
  );
  const weekMinutes = sumBy(weeks[WEEK_COUNT - 1], day => day.minutes);

  return (
    <ListScreen
      isRefreshable
      offlineText={t('practice.offlineText')}
      header={<ScreenHeader title={t('practice.title')} subtitle={t('practice.subtitle')} />}
      hero={
        <Hero isFading>
          <PracticeStats bestStreakDays={streaks.bestStreakDays} weekMinutes={weekMinutes} />
        </Hero>
      }
      listHeader={
        <>
          <Card>
            <View style={styles.ring}>
              <StreakRing {...streaks} />
            </View>
            <HeatMap weeks={weeks} />
          </Card>
          <SongSuggestions />
        </>
      }
      sections={sections}
      renderItem={row => <PracticeLogRow row={row} isToday={row.date === today} />}
      emptyState={
        <View style={styles.empty}>
          <Text variant="title" role="heading" align="center">
            {t('practice.emptyTitle')}
          </Text>
          <Text color="textMuted" align="center">
            {t('practice.emptyText')}
          </Text>
        </View>
      }
      footer={
        <ActionBar>
          <Button
            icon="plus"
            label={t('practice.log')}
            onPress={() => navigation.navigate('PracticeLogEditor')}
          />
        </ActionBar>
      }
    />
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', marginTop: -100, marginBottom: 4},
  empty: {gap: 6, paddingVertical: 24, paddingHorizontal: 16},
});
