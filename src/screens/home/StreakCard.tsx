import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Row, Text} from '../../components';
import {selectCountedLogs, selectStreaks} from '../../core/practice/practiceSelectors';
import {buildPracticeWeeks} from '../../domain/practice';
import {useAppSelector, useToday} from '../../hooks';
import {createStyles, radii} from '../../theme';
import {CardLabel} from './CardLabel';

/** Fills its share of a row. */
export function StreakCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const logs = useAppSelector(selectCountedLogs);
  const count = useAppSelector(state => selectStreaks(state, today).currentStreakDays);
  const [week] = useMemo(() => buildPracticeWeeks(logs, today, 1), [logs, today]);

  return (
    <Card
      accessibilityLabel={t('practice.streakLabel', {count})}
      onPress={() => navigation.navigate('Practice')}
      style={styles.card}>
      <CardLabel icon="fire" label={t('practice.streak')} />
      <Row isWrapping gap={6} style={styles.count}>
        <Text variant="headline" maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
        <Text variant="label" color="textMuted">
          {t('practice.dayUnit', {count})}
        </Text>
      </Row>
      <Row gap={2}>
        {week.map(({date, minutes}) => (
          <View key={date} style={[styles.day, minutes > 0 && styles.practicedDay]}>
            <Text
              variant="micro"
              color={minutes > 0 ? 'onPrimary' : 'textMuted'}
              allowFontScaling={false}
              style={styles.dayLabel}>
              {moment(date).format('dd')[0]}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flex: 1, alignSelf: 'stretch', gap: 4},
  count: {alignItems: 'baseline'},
  day: {
    flex: 1,
    maxWidth: 22,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  practicedDay: {backgroundColor: colors.primary},
  dayLabel: {fontSize: 10, lineHeight: 13},
}));
