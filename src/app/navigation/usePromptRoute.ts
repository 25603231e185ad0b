import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

/**
 * Opens the route each time `isNeeded` becomes true. It waits for the calling screen to be focused,
 * so that it never covers the Dose screen or a form.
 */
export const usePromptRoute = (
  routeName: 'ReminderSetup' | 'SignInAgain',
  isNeeded: boolean,
): void => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wasNeeded = useRef(isNeeded);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isNeeded && !wasNeeded.current) {
      navigation.navigate(routeName);
    }
    wasNeeded.current = isNeeded;
  }, [isFocused, isNeeded, navigation, routeName]);
};
