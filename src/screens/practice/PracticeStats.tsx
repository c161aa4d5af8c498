import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, StatGroup, Text, useFontScale} from '../../components';
import {RING_SIZE} from './StreakRing';

/** The height of the part of the streak ring that overlaps the hero. */
const RING_OVERLAP = 72;

interface PracticeStatsProps {
  bestStreakDays: number;
  weekMinutes: number;
}

/** The hero's two figures: beside the streak ring, or above it when enlarged text does not fit there. */
export function PracticeStats({bestStreakDays, weekMinutes}: PracticeStatsProps) {
  const {t} = useTranslation();
  const isTextEnlarged = useFontScale() > 1;
  const stats = [
    {label: t('practice.bestStreak'), value: t('practice.days', {count: bestStreakDays})},
    {label: t('practice.thisWeek'), value: t('practice.minutesValue', {minutes: weekMinutes})},
  ];

  if (isTextEnlarged) {
    return (
      <View style={styles.aboveRing}>
        <StatGroup stats={stats} />
      </View>
    );
  }
  return (
    <Row gap={RING_SIZE + 8} style={styles.besideRing}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="title" color="onGradient" align="center">
            {value}
          </Text>
          <Text variant="caption" color="onGradient" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  aboveRing: {paddingBottom: RING_OVERLAP + 12},
  besideRing: {minHeight: RING_OVERLAP, paddingBottom: 4},
  stat: {flex: 1},
});
