import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {CreateBandScreen} from '../screens/band/CreateBandScreen';
import {EditBandScreen} from '../screens/band/EditBandScreen';
import {JoinBandScreen} from '../screens/band/JoinBandScreen';
import {MembersScreen} from '../screens/band/MembersScreen';
import type {AccountParamList, BandParamList, RootParamList, ScreenProps} from './routes';
import {TabNavigator} from './TabNavigator';

/** With Metro's inline requires, a screen's module loads when the screen first opens. */
type ScreenGetters<Name extends keyof RootParamList> = {
  [Each in Name]?: () => ComponentType<ScreenProps<Each>>;
};

export const accountScreens: ScreenGetters<keyof AccountParamList> = {
  CreateBand: () => CreateBandScreen,
  JoinBand: () => JoinBandScreen,
};

export const bandScreens: ScreenGetters<keyof BandParamList> = {
  Tabs: () => TabNavigator,
  EditBand: () => EditBandScreen,
  Members: () => MembersScreen,
};

export const screenOptions: {[Name in keyof RootParamList]?: NativeStackNavigationOptions} = {
  GigMode: {
    animation: 'fade',
    gestureEnabled: false,
    orientation: 'all',
    autoHideHomeIndicator: true,
  },
};
