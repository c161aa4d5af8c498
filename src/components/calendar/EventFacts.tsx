import {StyleSheet, View} from 'react-native';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {flexStyles, Row} from '../layout/Row';

function Fact({icon, text}: {icon: IconName; text: string}) {
  return (
    <Row gap={6} style={flexStyles.shrink}>
      <Icon name={icon} size={17} color="onGradient" />
      <Text variant="label" weight="regular" color="onGradient" style={flexStyles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

/** An event's time and venue, below its title in a Hero. */
export function EventFacts({timeText, venue}: {timeText: string; venue: string | undefined}) {
  return (
    <View style={styles.facts}>
      <Fact icon="clock-outline" text={timeText} />
      {!!venue && <Fact icon="map-marker-outline" text={venue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4, columnGap: 16, paddingHorizontal: 4},
});
