import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {draftDiscarded} from '../../features/pages/pageDraftsSlice';
import {useServices} from '../../shared/services/Services';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch} from '../../shared/store/hooks';

/**
 * Discards the draft only once its route is gone. A form also unmounts without the user leaving
 * it: Android destroys the activity, or another phone deletes the record or unlinks the member.
 */
export const useDiscardDraftOnLeave = (draftId: string): void => {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const {getState} = useNavigation();
  const routeKey = useRoute().key;
  useEffect(
    () => () => {
      if (getState()?.routes.every(route => route.key !== routeKey)) {
        dispatch(commitAction(draftDiscarded(draftId))).catch(error =>
          crashReporter.reportError(error),
        );
      }
    },
    [crashReporter, dispatch, draftId, getState, routeKey],
  );
};
