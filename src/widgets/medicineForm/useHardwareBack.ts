import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the action of Android's back button while the screen is focused. */
export const useHardwareBack = (onBack: () => void): void => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
};
