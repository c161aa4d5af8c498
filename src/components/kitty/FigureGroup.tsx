import {StyleSheet, View} from 'react-native';
import {Row, Text, useIsTextLarge} from '..';

/** Labelled amounts side by side, which wrap when they are long. */
export function FigureGroup({figures}: {figures: {label: string; value: string}[]}) {
  const minWidth = useIsTextLarge() ? '47%' : '31%';
  return (
    <Row isWrapping>
      {figures.map(({label, value}) => (
        <View key={label} accessible style={[styles.figure, {minWidth}]}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="subtitle">{value}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({figure: {flexGrow: 1, flexShrink: 1}});
