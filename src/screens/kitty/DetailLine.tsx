import {StyleSheet, View} from 'react-native';
import {flexStyles, Text} from '../../components';

export function DetailLine({label, value}: {label: string; value: string}) {
  return (
    <View accessible style={styles.line}>
      <Text color="textMuted" style={flexStyles.shrink}>
        {label}
      </Text>
      <Text weight="medium" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 16},
  value: {flexGrow: 1, flexShrink: 1},
});
