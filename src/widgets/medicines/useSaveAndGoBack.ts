import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAppDispatch} from '../../shared/store/hooks';
import type {AppThunk} from '../../shared/store/types';
import {useLeaveConfirmation, useSaveAction, useToast} from '../../shared/ui';

type SaveAndGoBack = {
  saveAndGoBack: (save: AppThunk, successMessage: string) => Promise<void>;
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
