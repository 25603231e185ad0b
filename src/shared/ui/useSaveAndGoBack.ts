import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAppDispatch} from '../store/hooks';
import type {AppThunk} from '../store/types';
import {useToast} from './ToastProvider';
import {useLeaveConfirmation} from './useLeaveConfirmation';
import {useSaveAction} from './useSaveAction';

type SaveAndGoBack = {
  saveAndGoBack: (
    save: AppThunk<Promise<unknown>>,
    successMessage: string,
  ) => Promise<void>;
  /** Stays true while the screen closes, so that a second tap cannot save twice. */
  isSaving: boolean;
};

/** Saves, confirms with a toast and closes the screen. A failed save leaves the screen open. */
export const useSaveAndGoBack = (hasUnsavedChanges = false): SaveAndGoBack => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runSave, isSaving} = useSaveAction();
  const {allowLeaving} = useLeaveConfirmation(hasUnsavedChanges);
  const [isSaved, setIsSaved] = useState(false);

  return {
    isSaving: isSaving || isSaved,
    saveAndGoBack: (save, message) =>
      runSave(async () => {
        await dispatch(save);
        setIsSaved(true);
        showToast({tone: 'success', message});
        allowLeaving();
        navigation.goBack();
      }),
  };
};
