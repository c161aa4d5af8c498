import {StyleSheet, View} from 'react-native';
import {Text} from './Text';
import {useFontScale} from './useFontScale';

const MIN_STAT_WIDTH = 64;
/** Larger figures would stack, and push the screen's content out of view. */
const MAX_STAT_SCALE = 1.4;

/** A row of figures for a Hero. */
export function StatGroup({stats}: {stats: {label: string; value: string | number}[]}) {
  const statStyle = [
    styles.stat,
    {flexBasis: MIN_STAT_WIDTH * Math.min(useFontScale(), MAX_STAT_SCALE)},
  ];
  return (
    <View style={styles.group}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={statStyle}>
          <Text
            variant="overline"
            weight="medium"
            color="onGradient"
            align="center"
            maxFontSizeMultiplier={MAX_STAT_SCALE}>
            {label}
          </Text>
          <Text
            variant="title"
            color="onGradient"
            align="center"
            maxFontSizeMultiplier={MAX_STAT_SCALE}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  stat: {flexGrow: 1},
});
