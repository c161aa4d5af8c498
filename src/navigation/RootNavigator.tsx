import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {selectActiveBand} from '../core/bands/bandSelectors';
import {selectIsSignedIn, selectUser} from '../core/session/sessionSlice';
import {useAppSelector} from '../hooks';
import {DisplayNameScreen} from '../screens/auth/DisplayNameScreen';
import {NewPasswordScreen} from '../screens/auth/NewPasswordScreen';
import {BandPickerScreen} from '../screens/band/BandPickerScreen';
import {AuthNavigator} from './AuthNavigator';
import type {RootParamList} from './routes';
import {accountScreens, bandScreens, screenOptions} from './screens';

const Stack = createNativeStackNavigator<RootParamList>();

function renderScreens(screens: typeof accountScreens | typeof bandScreens) {
  const entries = Object.entries(screens) as [keyof RootParamList, () => ComponentType][];
  return entries.map(([name, getComponent]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      options={screenOptions[name]}
    />
  ));
}

export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const bandId = useAppSelector(state => selectActiveBand(state)?.id);
  const needsDisplayName = useAppSelector(state => selectUser(state)?.displayName === '');
  const passwordPrompt = useAppSelector(state => state.emailLink.passwordPrompt);
  if (!isSignedIn) {
    return <AuthNavigator />;
  }
  if (needsDisplayName) {
    return <DisplayNameScreen />;
  }
  if (passwordPrompt) {
    return <NewPasswordScreen reason={passwordPrompt} />;
  }
  return (
    <Stack.Navigator screenOptions={{headerShown: false, orientation: 'portrait'}}>
      {/* A new navigationKey closes every screen, so that none shows the previous band's state. */}
      <Stack.Group navigationKey={bandId ?? 'noBand'}>
        {bandId ? (
          renderScreens(bandScreens)
        ) : (
          <Stack.Screen name="BandPicker" component={BandPickerScreen} />
        )}
        {renderScreens(accountScreens)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
