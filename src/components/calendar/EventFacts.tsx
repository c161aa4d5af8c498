import {StyleSheet, View} from 'react-native';
import {typography} from '../../theme';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {useFontScale} from '../display/useFontScale';
import {flexStyles, Row} from '../layout/Row';

function Fact({icon, text, lineCount}: {icon: IconName; text: string; lineCount?: number}) {
  const firstLineHeight = typography.label.lineHeight * useFontScale();
  return (
    <Row gap={6} style={styles.fact}>
      <View style={[styles.icon, {height: firstLineHeight}]}>
        <Icon name={icon} size={17} color="onGradient" />
      </View>
      <Text
        variant="label"
        weight="regular"
        color="onGradient"
        numberOfLines={lineCount}
        style={flexStyles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

interface EventFactsProps {
  timeText: string;
  venue: string | undefined;
  /** Truncates venue after this many lines. */
  venueLineCount?: number;
}

/** An event's time and venue, below its title in a Hero. */
export function EventFacts({timeText, venue, venueLineCount}: EventFactsProps) {
  return (
    <View style={styles.facts}>
      <Fact icon="clock-outline" text={timeText} />
      {!!venue && <Fact icon="map-marker-outline" text={venue} lineCount={venueLineCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, columnGap: 16, paddingHorizontal: 4},
  fact: {flexShrink: 1, alignItems: 'flex-start'},
  icon: {justifyContent: 'center'},
});
