import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components';
import {createStyles, radii} from '../../theme';
import type {ImportProgress} from './useSongImport';

export function ImportProgressBar({phase, completedCount, totalCount}: ImportProgress) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t(`songs.import.${phase}`, {completedCount, totalCount});
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={completedCount}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      style={styles.progress}>
      <Text variant="label" align="center">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${(100 * completedCount) / totalCount}%`}]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  progress: {minHeight: 52, justifyContent: 'center', gap: 8},
  track: {height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant},
  fill: {height: 6, borderRadius: radii.pill, backgroundColor: colors.primary},
}));
