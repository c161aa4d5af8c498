import {StyleSheet, View} from 'react-native';
import {TYPICAL_SONG_DURATION_SEC} from '../../domain/setlists';
import type {SetlistRow} from '../../domain/setlists';
import {radii, useTheme} from '../../theme';

const MAX_SPACED_ROW_COUNT = 30;

/** One segment per row, as wide as the row is long. */
export function DurationBar({rows, isMuted = false}: {rows: SetlistRow[]; isMuted?: boolean}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.bar, rows.length > MAX_SPACED_ROW_COUNT && styles.dense]}>
      {rows.map(row => (
        <View
          key={row.item.id}
          style={[
            styles.segment,
            isMuted && row.type === 'song' && styles.muted,
            {
              flex: row.durationSec ?? TYPICAL_SONG_DURATION_SEC,
              backgroundColor: row.type === 'song' ? colors.primary : colors.outline,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 2, height: 8},
  dense: {gap: 0.5},
  segment: {borderRadius: radii.pill},
  muted: {opacity: 0.4},
});
