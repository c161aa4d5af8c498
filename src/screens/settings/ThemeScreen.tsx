import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  flexStyles,
  Icon,
  Row,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
  Touchable,
  useFontScale,
} from '../../components';
import {appearanceChanged} from '../../core/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {createStyles, listThemes, radii, ThemeContext, useTheme} from '../../theme';
import type {Theme} from '../../theme';
import {ThemePreview} from './ThemePreview';

const RING_INSET = 4;
/** Below this window width per unit of font scale, the longest name does not fit a third of the grid. */
const THREE_COLUMN_MIN_WIDTH = 320;

function ThemeOption({theme}: {theme: Theme}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSelected = useTheme().id === theme.id;
  const hasThreeColumns = useWindowDimensions().width / useFontScale() >= THREE_COLUMN_MIN_WIDTH;
  return (
    <Touchable
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      onPress={() => dispatch(appearanceChanged({themeId: theme.id}))}
      style={[styles.option, hasThreeColumns ? styles.third : styles.half]}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ThemeContext value={theme}>
          <ThemePreview />
        </ThemeContext>
      </View>
      <Row isWrapping gap={4} style={styles.name}>
        {isSelected && <Icon name="check-circle" size={15} color="primary" />}
        <Text
          variant="label"
          weight={isSelected ? 'semiBold' : 'medium'}
          color={isSelected ? 'primary' : 'text'}
          align="center"
          style={flexStyles.shrink}>
          {theme.name}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ThemeScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {isDark} = useTheme();
  const darkMode = useAppSelector(state => state.preferences.darkMode);
  return (
    <Screen
      header={<ScreenHeader title={t('settings.theme')} subtitle={t('settings.themeHint')} />}
      offlineText={t('settings.themeOffline')}
      needsBandData={false}>
      <SegmentedControl
        label={t('settings.appearance')}
        options={[
          {value: 'light', label: t('settings.modes.light'), icon: 'white-balance-sunny'},
          {value: 'dark', label: t('settings.modes.dark'), icon: 'weather-night'},
          {value: 'system', label: t('settings.modes.system'), icon: 'cellphone'},
        ]}
        value={darkMode}
        onChange={value => dispatch(appearanceChanged({darkMode: value}))}
      />
      <View role="radiogroup" aria-label={t('settings.theme')} style={styles.grid}>
        {listThemes(isDark ? 'dark' : 'light').map(theme => (
          <ThemeOption key={theme.id} theme={theme} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -RING_INSET},
  option: {gap: 4},
  third: {width: '33.33%'},
  half: {width: '50%'},
  ring: {
    padding: RING_INSET / 2,
    borderWidth: RING_INSET / 2,
    borderColor: 'transparent',
    borderRadius: radii.card + RING_INSET,
    borderBottomRightRadius: 10,
  },
  selectedRing: {borderColor: colors.primary},
  name: {justifyContent: 'center'},
}));
