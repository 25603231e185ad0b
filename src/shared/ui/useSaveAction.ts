import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../services/Services';
import {useToast} from './ToastProvider';

type SaveAction = {
  /** Ignores a call while another runs. A failure is shown and reported, and does not reject. */
  runSave: (save: () => Promise<unknown>) => Promise<void>;
  isSaving: boolean;
};

/** Runs a control's write to the local store. */
export const useSaveAction = (): SaveAction => {
  const {t} = useTranslation();
  const {crashReporter} = useServices();
  const showToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // Two taps can arrive before React renders the new state.
  const isSavingRef = useRef(false);

  const runSave: SaveAction['runSave'] = async save => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await save();
    } catch (error) {
      crashReporter.reportError(error);
      showToast({tone: 'danger', message: t('saveFailed')});
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  };

  return {runSave, isSaving};
};
