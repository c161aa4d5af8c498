import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {selectUserId} from '../../core/session/sessionSlice';
import {useAppSelector} from '../../hooks';
import {createStyles, radii, sizes} from '../../theme';
import {Touchable} from '../controls/Touchable';
import {Avatar} from '../display/Avatar';
import {Logo} from '../display/Logo';
import {Text} from '../display/Text';
import {HeaderBar} from '../layout/ScreenHeader';
import {BandSwitcher} from './BandSwitcher';

/** In a narrower window, at normal text size, the band's name gets the room of the Home label. */
const HOME_LABEL_MIN_WIDTH = 340;

/** The user's avatar, which opens Settings. */
export function AccountButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  return (
    <Touchable
      aria-label={t('band.account')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.target}>
      <Avatar userId={userId} size={36} />
    </Touchable>
  );
}

/** The header of Home and the five tabs. */
export function TabHeader() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isHome = useRoute().name === 'Home';
  const {width, fontScale} = useWindowDimensions();
  const color = isHome ? 'header' : 'onHeader';
  return (
    <HeaderBar>
      <Touchable
        aria-label={t('tabs.Home')}
        aria-selected={isHome}
        onPress={() => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})}
        style={styles.target}>
        <View style={[styles.homePill, isHome && styles.selectedHomePill]}>
          <Logo size={20} color={color} />
          {width / fontScale >= HOME_LABEL_MIN_WIDTH && (
            <Text variant="label" color={color}>
              {t('tabs.Home')}
            </Text>
          )}
        </View>
      </Touchable>
      <BandSwitcher />
      <AccountButton />
    </HeaderBar>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 8},
  homePill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  selectedHomePill: {backgroundColor: colors.onHeader},
}));
