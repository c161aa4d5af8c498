import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card, Row, Text, useFontScale} from '../../components';
import {selectCountedLogs, selectStreaks} from '../../core/practice/practiceSelectors';
import {buildPracticeWeeks} from '../../domain/practice';
import {useAppSelector, useToday} from '../../hooks';
import {createStyles, radii} from '../../theme';
import {CardLabel} from './CardLabel';

const DAY_SIZE = 22;

export function StreakCard({style}: {style: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const today = useToday();
  const logs = useAppSelector(selectCountedLogs);
  const count = useAppSelector(state => selectStreaks(state, today).currentStreakDays);
  const [week] = useMemo(() => buildPracticeWeeks(logs, today, 1), [logs, today]);

  return (
    <Card
      accessibilityLabel={t('practice.streakLabel', {count})}
      onPress={() => navigation.navigate('Practice')}
      style={style}>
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
          <View
            key={date}
            style={[
              styles.day,
              {maxWidth: DAY_SIZE * fontScale},
              minutes > 0 && styles.practicedDay,
            ]}>
            <Text
              variant="micro"
              color={minutes > 0 ? 'onPrimary' : 'textMuted'}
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
  count: {alignItems: 'baseline'},
  day: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  practicedDay: {backgroundColor: colors.primary},
  dayLabel: {fontSize: 10, lineHeight: 13},
}));
