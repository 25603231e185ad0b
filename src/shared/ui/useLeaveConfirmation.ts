import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './ConfirmationProvider';

/** Asks before an edited form is left. Call `allowLeaving` before navigating away after a save. */
export const useLeaveConfirmation = (
  hasUnsavedChanges: boolean,
): {allowLeaving: () => void} => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('leaveForm.title'),
        message: t('leaveForm.message'),
        confirmLabel: t('leaveForm.confirm'),
        cancelLabel: t('leaveForm.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
};
