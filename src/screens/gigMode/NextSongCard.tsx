import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {flexStyles, Icon, MAX_BAR_FONT_SCALE, Text, Touchable} from '../../components';
import {formatKeyAndTempo, getRowTitle} from '../../components/setlists';
import type {SetlistRow} from '../../domain/setlists';
import {joinDetails} from '../../domain/text';
import {createStyles, radii, shapes} from '../../theme';

/** Without a row, it says that the setlist ends here. */
export function NextSongCard({row, onPress}: {row: SetlistRow | undefined; onPress(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!row) {
    return (
      <View style={styles.card}>
        <Icon name="flag-checkered" color="textMuted" />
        <Text
          variant="subtitle"
          color="textMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={flexStyles.fill}>
          {t('gig.end')}
        </Text>
      </View>
    );
  }
  const title = getRowTitle(row);
  return (
    <Touchable aria-label={t('gig.nextSong', {title})} onPress={onPress} style={styles.card}>
      <View style={flexStyles.fill}>
        {/* Not an overline: upper case would turn the key Bb into BB. */}
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {joinDetails(t('gig.next'), formatKeyAndTempo(row))}
        </Text>
        <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-right" size={26} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    ...shapes.card,
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 18,
    paddingRight: 12,
    backgroundColor: colors.surface,
  },
  arrow: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
