import {StackActions} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useCallback, useEffect} from 'react';
import {
  openedTargetShown,
  selectOpenedTarget,
} from '../../features/reminders/reminderStatusSlice';
import {resolveMemberId} from '../../features/reminders/selectors';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import type {AppThunk} from '../../shared/store/types';
import {sheetsDismissed} from '../../shared/ui';
import {navigationRef} from './RootStack';

/** Leaves the target queued while the navigator is not ready or lacks its route. */
const showOpenedTarget = (): AppThunk<void> => (dispatch, getState) => {
  const target = selectOpenedTarget(getState());
  if (!target || !navigationRef.isReady()) {
    return;
  }
  const name = target.type === 'dose' ? 'Dose' : 'Refill';
  if (!navigationRef.getRootState()?.routeNames.includes(name)) {
    return;
  }
  dispatch(openedTargetShown());
  dispatch(sheetsDismissed());
  const params = resolveMemberId(
    getState(),
    target.type === 'dose'
      ? target.slotId
      : {memberId: target.memberId, medicineId: target.medicineId},
  );
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name !== name) {
    navigationRef.dispatch(StackActions.push(name, params));
  } else if (!isEqual(currentRoute.params, params)) {
    navigationRef.dispatch(StackActions.replace(name, params));
  }
};

/** Opens the screen of a tapped notification. Call the result when the navigator's state changes. */
export const useNotificationNavigation = (): (() => void) => {
  const dispatch = useAppDispatch();
  const openedTarget = useAppSelector(selectOpenedTarget);
  const showTarget = useCallback(
    () => dispatch(showOpenedTarget()),
    [dispatch],
  );
  useEffect(showTarget, [showTarget, openedTarget]);
  return showTarget;
};
