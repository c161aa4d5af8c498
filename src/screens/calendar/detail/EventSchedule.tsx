import {findLastIndex, sumBy} from 'lodash';
import {StyleSheet, View} from 'react-native';
import {Text, useFontScale} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {hasEnded, resolveSchedule} from '../../../domain/calendar/eventTime';
import type {Event} from '../../../services/api';
import {createStyles, radii, typography} from '../../../theme';
import {useCardContentWidth} from '../useCardContentWidth';

const MARKER_SIZE = 12;
const STEP_GAP = 10;
/** An upper estimate of a character's mean width at normal text size. */
const CHARACTER_WIDTH = 8;

/** The day's times as a line of steps, filled up to the current one. It runs downwards unless it fits across. */
export function EventSchedule({event, nowMs}: {event: Event; nowMs: number}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const {formatClockTime} = useEventFormats();
  const cardWidth = useCardContentWidth();
  const steps = resolveSchedule(event).map(item => ({...item, time: formatClockTime(item.time)}));
  const reachedIndex = findLastIndex(steps, step => step.instantMs <= nowMs);
  const currentIndex = hasEnded(event, nowMs) ? -1 : reachedIndex;
  const requiredWidth = sumBy(
    steps,
    ({time, label}) => Math.max(time.length, label.length) * CHARACTER_WIDTH * fontScale + STEP_GAP,
  );
  const isVertical = requiredWidth > cardWidth;
  const layout = isVertical ? verticalStyles : horizontalStyles;
  // Centres each marker on the line of text beside it.
  const markerOffset = isVertical ? (typography.body.lineHeight * fontScale - MARKER_SIZE) / 2 : 0;

  return (
    <View style={[styles.steps, layout.steps]}>
      {steps.map(({time, label}, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} accessible style={[layout.step, !isLast && layout.leadingStep]}>
            <View style={[layout.track, {top: markerOffset}]}>
              <View
                style={[
                  styles.marker,
                  index <= reachedIndex && styles.reached,
                  index === currentIndex && styles.current,
                ]}
              />
              {!isLast && (
                <View style={[styles.line, layout.line, index < reachedIndex && styles.reached]} />
              )}
            </View>
            <View style={[layout.texts, !isLast && layout.leadingTexts]}>
              <Text weight="semiBold" color={index === currentIndex ? 'primary' : 'text'}>
                {time}
              </Text>
              <Text
                variant={isVertical ? 'body' : 'caption'}
                color="textMuted"
                style={styles.label}>
                {label}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const horizontalStyles = StyleSheet.create({
  steps: {flexDirection: 'row'},
  step: {flexShrink: 1, gap: 8},
  leadingStep: {flexGrow: 1},
  track: {flexDirection: 'row', alignItems: 'center'},
  line: {height: 2},
  texts: {},
  leadingTexts: {paddingRight: STEP_GAP},
});

const verticalStyles = StyleSheet.create({
  steps: {},
  step: {flexDirection: 'row', gap: 18},
  leadingStep: {},
  track: {alignItems: 'center'},
  line: {width: 2},
  texts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: STEP_GAP},
  leadingTexts: {paddingBottom: STEP_GAP},
});

const useStyles = createStyles(({colors}) => ({
  steps: {paddingVertical: 12, paddingLeft: 4},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  line: {flex: 1, backgroundColor: colors.outline},
  reached: {borderColor: colors.primary, backgroundColor: colors.primary},
  current: {zIndex: 1, boxShadow: `0 0 0 4px ${colors.primaryContainer}`},
  label: {flexShrink: 1},
}));
