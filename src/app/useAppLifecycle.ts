import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../shared/services/Services';
import {refreshDeviceState} from '../shared/store/deviceSlice';
import {useAppDispatch} from '../shared/store/hooks';
import {
  appBackgrounded,
  appForegrounded,
} from '../shared/store/lifecycleActions';
import {MINUTE_MS} from '../shared/time';

/** Tells the store about foreground and background changes and about each new minute. */
export const useAppLifecycle = (): void => {
  const dispatch = useAppDispatch();
  const {clock} = useServices();

  useEffect(() => {
    const enterForeground = () => {
      dispatch(refreshDeviceState());
      dispatch(appForegrounded());
    };
    // iOS also mounts the app for a background launch.
    if (AppState.currentState !== 'background') {
      enterForeground();
    }
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        enterForeground();
      } else if (status === 'background') {
        dispatch(appBackgrounded());
      }
    });
    return () => {
      subscription.remove();
      dispatch(appBackgrounded());
    };
  }, [dispatch]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refreshEachMinute = () => {
      dispatch(refreshDeviceState());
      timer = setTimeout(
        refreshEachMinute,
        MINUTE_MS - (clock.getTime() % MINUTE_MS),
      );
    };
    refreshEachMinute();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
};
