import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createStyles, radii, shapes, sizes} from '../../theme';
import {Card} from '../layout/Card';

const SHOW_DELAY_MS = 200;
const PULSE_MS = 1200;

/** Cards of placeholder rows. They appear only when loading takes long enough to notice. */
export function Skeleton({rowCounts = [3, 2]}: {rowCounts?: number[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {toValue, duration: PULSE_MS / 2, useNativeDriver: true});
    const pulse = isMotionReduced
      ? []
      : [
          Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]), {
            resetBeforeIteration: false,
          }),
        ];
    const animation = Animated.sequence([Animated.delay(SHOW_DELAY_MS), fadeTo(1), ...pulse]);
    animation.start();
    return () => animation.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, {opacity}]}>
      {rowCounts.map((rowCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({length: rowCount}, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={[styles.line, styles.shortLine]} />
                <View style={styles.line} />
              </View>
            </View>
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors}) => ({
  cards: {gap: sizes.cardGap},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4},
  tile: {...shapes.tile, width: 40, height: 40, backgroundColor: colors.surfaceVariant},
  lines: {flex: 1, gap: 10},
  line: {height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant},
  shortLine: {width: '45%'},
}));
