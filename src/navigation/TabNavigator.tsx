import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '../screens/calendar/overview/CalendarScreen';
import {ChatListScreen} from '../screens/chat/ChatListScreen';
import {useInterruptedGig} from '../screens/gigMode/useInterruptedGig';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {SetlistsScreen} from '../screens/setlists/SetlistsScreen';
import {SongsScreen} from '../screens/songs/SongsScreen';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';
import {useNotificationPress} from './useNotificationPress';

const Tabs = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  useNotificationPress();
  useInterruptedGig();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Chat" getComponent={() => ChatListScreen} />
      <Tabs.Screen name="Songs" getComponent={() => SongsScreen} />
      <Tabs.Screen name="Setlists" getComponent={() => SetlistsScreen} />
      <Tabs.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="More" getComponent={() => MoreScreen} />
    </Tabs.Navigator>
  );
}
