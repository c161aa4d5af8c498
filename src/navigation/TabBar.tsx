import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CountBadge, Icon, Text, Touchable} from '../components';
import type {IconName} from '../components';
import {selectUnreadCount} from '../core/chat/chatSelectors';
import {useAppSelector} from '../hooks';
import {createStyles, getBottomBarStyle, radii} from '../theme';
import type {TabParamList} from './routes';

/** Five labels share the width of the narrowest phone. */
const MAX_LABEL_SCALE = 1.1;

/** Home has no tab: the header opens it. */
const tabs: {name: keyof TabParamList; icon: IconName; focusedIcon: IconName}[] = [
  {name: 'Chat', icon: 'chat-outline', focusedIcon: 'chat'},
  {name: 'Songs', icon: 'music-note-outline', focusedIcon: 'music-note'},
  {name: 'Setlists', icon: 'playlist-music-outline', focusedIcon: 'playlist-music'},
  {name: 'Calendar', icon: 'calendar-blank-outline', focusedIcon: 'calendar-blank'},
  {name: 'More', icon: 'view-grid-outline', focusedIcon: 'view-grid'},
];

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom - 6, 8)}]}>
      {tabs.map(({name, icon, focusedIcon}) => {
        const isFocused = state.routes[state.index].name === name;
        const badgeCount = name === 'Chat' && !isFocused ? unreadCount : 0;
        const title = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? t('tabs.unread', {tab: title, count: badgeCount}) : title}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.pill, isFocused && styles.focusedPill]}>
              <Icon
                name={isFocused ? focusedIcon : icon}
                color={isFocused ? 'onPrimary' : 'textMuted'}
              />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
              variant="micro"
              weight={isFocused ? 'semiBold' : 'medium'}
              color={isFocused ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(theme => ({
  bar: {
    ...getBottomBarStyle(theme),
    flexDirection: 'row',
    marginTop: -radii.bar,
    paddingTop: 8,
    paddingHorizontal: 8,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2},
  pill: {width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16},
  focusedPill: {backgroundColor: theme.colors.primary},
  badge: {position: 'absolute', top: -3, left: 31},
}));
