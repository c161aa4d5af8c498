import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {ChangePasswordScreen} from '../screens/auth/ChangePasswordScreen';
import {CreateBandScreen} from '../screens/band/CreateBandScreen';
import {EditBandScreen} from '../screens/band/EditBandScreen';
import {JoinBandScreen} from '../screens/band/JoinBandScreen';
import {MembersScreen} from '../screens/band/MembersScreen';
import {AttendanceRecordScreen} from '../screens/calendar/AttendanceRecordScreen';
import {BlockedDatesEditorScreen} from '../screens/calendar/availability/BlockedDatesEditorScreen';
import {BlockedDatesScreen} from '../screens/calendar/availability/BlockedDatesScreen';
import {FindDateScreen} from '../screens/calendar/availability/FindDateScreen';
import {EventDetailScreen} from '../screens/calendar/detail/EventDetailScreen';
import {EventEditorScreen} from '../screens/calendar/editor/EventEditorScreen';
import {CalendarSyncScreen} from '../screens/calendar/sync/CalendarSyncScreen';
import {FilesScreen} from '../screens/files/FilesScreen';
import {ImagePreviewScreen} from '../screens/files/ImagePreviewScreen';
import {AnnouncementEditorScreen} from '../screens/announcements/AnnouncementEditorScreen';
import {AnnouncementsScreen} from '../screens/announcements/AnnouncementsScreen';
import {FeeSplitScreen} from '../screens/kitty/FeeSplitScreen';
import {KittyEntryEditorScreen} from '../screens/kitty/KittyEntryEditorScreen';
import {KittyScreen} from '../screens/kitty/KittyScreen';
import {PollCloseTimeScreen} from '../screens/polls/PollCloseTimeScreen';
import {PollEditorScreen} from '../screens/polls/PollEditorScreen';
import {PollScreen} from '../screens/polls/PollScreen';
import {PollsScreen} from '../screens/polls/PollsScreen';
import {PracticeLogEditorScreen} from '../screens/practice/PracticeLogEditorScreen';
import {PracticeScreen} from '../screens/practice/PracticeScreen';
import {GigModeScreen} from '../screens/gigMode/GigModeScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {SetlistScreen} from '../screens/setlists/SetlistScreen';
import {SongEditorScreen} from '../screens/songs/SongEditorScreen';
import {SongImportScreen} from '../screens/songs/SongImportScreen';
import {SongScreen} from '../screens/songs/SongScreen';
import {NotificationSettingsScreen} from '../screens/settings/NotificationSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ThemeScreen} from '../screens/settings/ThemeScreen';
import {TimelineScreen} from '../screens/timeline/TimelineScreen';
import {ChannelEditorScreen} from '../screens/chat/ChannelEditorScreen';
import {ConversationScreen} from '../screens/chat/ConversationScreen';
import {MessageSearchScreen} from '../screens/chat/MessageSearchScreen';
import {NewDirectMessageScreen} from '../screens/chat/NewDirectMessageScreen';
import {ThreadScreen} from '../screens/chat/ThreadScreen';
import type {AccountParamList, BandParamList, RootParamList, ScreenProps} from './routes';
import {TabNavigator} from './TabNavigator';

/** With Metro's inline requires, a screen's module loads when the screen first opens. */
type ScreenGetters<Name extends keyof RootParamList> = {
  [Each in Name]: () => ComponentType<ScreenProps<Each>>;
};

export const accountScreens: ScreenGetters<keyof AccountParamList> = {
  CreateBand: () => CreateBandScreen,
  JoinBand: () => JoinBandScreen,
  EditProfile: () => EditProfileScreen,
  Settings: () => SettingsScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  Theme: () => ThemeScreen,
  ChangePassword: () => ChangePasswordScreen,
};

export const bandScreens: ScreenGetters<keyof BandParamList> = {
  Tabs: () => TabNavigator,
  EditBand: () => EditBandScreen,
  Members: () => MembersScreen,
  Files: () => FilesScreen,
  ImagePreview: () => ImagePreviewScreen,
  Profile: () => ProfileScreen,
  Timeline: () => TimelineScreen,
  Conversation: () => ConversationScreen,
  Thread: () => ThreadScreen,
  ChannelEditor: () => ChannelEditorScreen,
  NewDirectMessage: () => NewDirectMessageScreen,
  MessageSearch: () => MessageSearchScreen,
  AttendanceRecord: () => AttendanceRecordScreen,
  BlockedDatesEditor: () => BlockedDatesEditorScreen,
  BlockedDates: () => BlockedDatesScreen,
  FindDate: () => FindDateScreen,
  EventDetail: () => EventDetailScreen,
  EventEditor: () => EventEditorScreen,
  CalendarSync: () => CalendarSyncScreen,
  AnnouncementEditor: () => AnnouncementEditorScreen,
  Announcements: () => AnnouncementsScreen,
  FeeSplit: () => FeeSplitScreen,
  KittyEntryEditor: () => KittyEntryEditorScreen,
  Kitty: () => KittyScreen,
  PollCloseTime: () => PollCloseTimeScreen,
  PollEditor: () => PollEditorScreen,
  Poll: () => PollScreen,
  Polls: () => PollsScreen,
  PracticeLogEditor: () => PracticeLogEditorScreen,
  Practice: () => PracticeScreen,
  Song: () => SongScreen,
  SongEditor: () => SongEditorScreen,
  SongImport: () => SongImportScreen,

  Setlist: () => SetlistScreen,
  GigMode: () => GigModeScreen,
};

export const screenOptions: {[Name in keyof RootParamList]?: NativeStackNavigationOptions} = {
  // Since iOS 26 a swipe anywhere goes back, which would take over the pan of a zoomed image.
  ImagePreview: {fullScreenGestureEnabled: false},
  GigMode: {
    animation: 'fade',
    gestureEnabled: false,
    orientation: 'all',
    autoHideHomeIndicator: true,
  },
};
