import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Chat: undefined;
  Songs: undefined;
  Setlists: undefined;
  Calendar: undefined;
  More: undefined;
};

export type AuthParamList = {
  SignIn: undefined;
  SignUp: {email: string; server: string};
};

/** Routes of a signed-in user that need no open band. */
export type AccountParamList = {
  CreateBand: undefined;
  JoinBand: undefined;

  Settings: undefined;
  NotificationSettings: undefined;
  Theme: undefined;
  ChangePassword: undefined;

  EditProfile: undefined;
};

/** Routes of the open band. They cover the tabs, and close when the band changes. */
export type BandParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EditBand: undefined;
  Members: undefined;
  Timeline: undefined;

  Conversation: {channelId: string; messageId?: string};
  Thread: {channelId: string; parentId: string; messageId?: string};
  ChannelEditor: {channelId?: string};
  NewDirectMessage: undefined;
  MessageSearch: {channelId?: string};

  Song: {songId: string};
  SongEditor: {songId?: string} | undefined;
  SongImport: undefined;

  Setlist: {setlistId: string};
  GigMode: {setlistId: string; eventId?: string};

  EventDetail: {eventId: string};
  EventEditor: {eventId?: string; date?: string; pickedDate?: string} | undefined;
  /** A picker returns its date to the open EventEditor, as pickedDate. */
  FindDate: {isPicker?: boolean} | undefined;
  BlockedDates: undefined;
  BlockedDatesEditor: {unavailabilityId?: string} | undefined;
  AttendanceRecord: undefined;
  CalendarSync: undefined;

  Kitty: undefined;
  KittyEntryEditor: {eventId?: string} | undefined;
  FeeSplit: {eventId?: string} | undefined;
  Practice: undefined;
  PracticeLogEditor: {logId?: string; songId?: string} | undefined;
  Polls: undefined;
  Poll: {pollId: string};
  PollEditor: undefined;
  PollCloseTime: {pollId: string};
  Announcements: undefined;
  AnnouncementEditor: undefined;

  Files: undefined;
  ImagePreview: {fileId: string};
  Profile: {userId: string};
};

export type RootParamList = AccountParamList & BandParamList & {BandPicker: undefined};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
