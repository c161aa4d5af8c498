import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {selectUserId} from '../core/session/sessionSlice';
import {useAppSelector} from '../hooks';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import type {AuthParamList} from './routes';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  const expiredUserId = useAppSelector(selectUserId);
  return (
    <Stack.Navigator screenOptions={{headerShown: false, orientation: 'portrait'}}>
      {/* A new navigationKey clears the form when a user whose session expired signs out. */}
      <Stack.Group navigationKey={expiredUserId || 'noUser'}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
