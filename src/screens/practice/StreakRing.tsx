import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Icon, Text} from '../../components';
import type {Streaks} from '../../domain/streaks';
import {createStyles, radii, useTheme} from '../../theme';

export const RING_SIZE = 132;
const STROKE_WIDTH = 8;
const RADIUS = 56;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The current streak, in a ring that is full when it equals the best streak. */
export function StreakRing({currentStreakDays, bestStreakDays}: Streaks) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.streakLabel', {count: currentStreakDays})}
      style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.primaryContainer} />
          {currentStreakDays > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[
                (CIRCUMFERENCE * currentStreakDays) / bestStreakDays,
                CIRCUMFERENCE,
              ]}
            />
          )}
        </Svg>
      </View>
      <Icon name="fire" size={20} color={currentStreakDays > 0 ? 'primary' : 'textMuted'} />
      <Text variant="display" allowFontScaling={false} style={styles.count}>
        {currentStreakDays}
      </Text>
      <Text variant="micro" color="textMuted" allowFontScaling={false}>
        {t('practice.dayStreak')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.12)',
  },
  arcs: {position: 'absolute', top: 0, left: 0, transform: [{rotate: '-90deg'}]},
  count: {marginVertical: -3},
}));
