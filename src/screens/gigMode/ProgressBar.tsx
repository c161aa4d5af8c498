import {View} from 'react-native';
import type {SetlistRow} from '../../domain/setlists';
import {createStyles, radii} from '../../theme';

const MAX_SPACED_ROW_COUNT = 30;

/** One segment per song, filled up to currentIndex. A break is a gap. */
export function ProgressBar({rows, currentIndex}: {rows: SetlistRow[]; currentIndex: number}) {
  const styles = useStyles();
  const isSpaced = rows.length <= MAX_SPACED_ROW_COUNT;
  return (
    <View aria-hidden style={[styles.bar, isSpaced && styles.spaced]}>
      {rows.map((row, index) => (
        <View
          key={row.item.id}
          style={
            row.type === 'break'
              ? styles.gap
              : [styles.segment, isSpaced && styles.rounded, index <= currentIndex && styles.played]
          }
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {flexDirection: 'row', height: 4, borderRadius: radii.pill, overflow: 'hidden'},
  spaced: {gap: 4},
  gap: {width: 6},
  segment: {flex: 1, backgroundColor: colors.outline},
  rounded: {borderRadius: radii.pill},
  played: {backgroundColor: colors.primary},
}));
