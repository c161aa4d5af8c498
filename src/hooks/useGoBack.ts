import {useNavigation} from '@react-navigation/native';

/**
 * Returns the function that closes the screen after a request. If the user has left the screen
 * meanwhile it does nothing, whereas navigation.goBack would close whichever screen is on top.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
