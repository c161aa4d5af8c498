import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** A row of figures for a Hero. */
export function StatGroup({stats}: {stats: {label: string; value: string | number}[]}) {
  return (
    <View style={styles.group}>
      {stats.map(({label, value}) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="overline" weight="medium" color="onGradient" align="center">
            {label}
          </Text>
          <Text variant="title" color="onGradient" align="center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', gap: 8},
  stat: {flex: 1},
});
