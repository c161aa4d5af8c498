import {findLastIndex} from 'lodash';
import {ScrollView, View} from 'react-native';
import {Text, useFontScale} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {hasEnded, resolveSchedule} from '../../../domain/calendar/eventTime';
import type {Event} from '../../../services/api';
import {createStyles, radii} from '../../../theme';

const MAX_STEP_WIDTH = 140;

/** The day's times as a line of steps, filled up to the current one. */
export function EventSchedule({event, nowMs}: {event: Event; nowMs: number}) {
  const styles = useStyles();
  const {formatClockTime} = useEventFormats();
  const textsStyle = {maxWidth: MAX_STEP_WIDTH * useFontScale()};
  const items = resolveSchedule(event);
  const reachedIndex = findLastIndex(items, item => item.instantMs <= nowMs);
  const currentIndex = hasEnded(event, nowMs) ? -1 : reachedIndex;

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.steps}>
      {items.map((item, index) => {
        const isLast = index === items.length - 1;
        return (
          <View key={index} accessible style={!isLast && styles.growingStep}>
            <View style={styles.track}>
              <View
                style={[
                  styles.marker,
                  index <= reachedIndex && styles.reached,
                  index === currentIndex && styles.current,
                ]}
              />
              {!isLast && <View style={[styles.line, index < reachedIndex && styles.reached]} />}
            </View>
            <View style={[textsStyle, !isLast && styles.spacedTexts]}>
              <Text weight="semiBold" color={index === currentIndex ? 'primary' : 'text'}>
                {formatClockTime(item.time)}
              </Text>
              <Text variant="caption" color="textMuted">
                {item.label}
              </Text>
            </View>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  steps: {flexGrow: 1, paddingVertical: 12, paddingLeft: 4},
  growingStep: {flexGrow: 1},
  track: {flexDirection: 'row', alignItems: 'center', marginBottom: 8},
  marker: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  line: {flex: 1, height: 2, backgroundColor: colors.outline},
  reached: {borderColor: colors.primary, backgroundColor: colors.primary},
  current: {zIndex: 1, boxShadow: `0 0 0 4px ${colors.primaryContainer}`},
  spacedTexts: {paddingRight: 10},
}));
