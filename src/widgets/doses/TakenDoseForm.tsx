import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../shared/api/types';
import {
  BackBar,
  Button,
  FieldError,
  Screen,
  ScreenTitle,
  useLeaveConfirmation,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type TakenDoseFormProps<Values extends FieldValues> = PropsWithChildren<{
  title: string;
  member: Member;
  form: UseFormReturn<Values>;
  /** Shown above Save, since the date and the time can be scrolled out of view. */
  timeError: string | undefined;
  onSave: (values: Values) => Promise<void>;
}>;

/** The frame of a form that records a dose with the time it was taken. It saves once, then closes. */
export const TakenDoseForm = <Values extends FieldValues>({
  title,
  member,
  form,
  timeError,
  onSave,
  children,
}: TakenDoseFormProps<Values>): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const showToast = useToast();
  const {forLabel, saveLabel} = useMemberLabels(member);
  const {isDirty} = useFormState({control: form.control});
  const {allowLeaving} = useLeaveConfirmation(isDirty);
  const {runSave, isSaving} = useSaveAction();
  // The screen still receives taps during its closing transition.
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = form.handleSubmit(async values => {
    await onSave(values);
    setIsSaved(true);
    showToast({tone: 'success', message: t('takenTime.saved')});
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={<BackBar />}
      footer={
        <>
          <FieldError message={timeError} />
          <Button
            icon={Check}
            label={saveLabel}
            isLoading={isSaving}
            isDisabled={isSaved}
            onPress={() => runSave(submitForm)}
          />
        </>
      }
    >
      <ScreenTitle overline={forLabel} title={title} />
      {children}
    </Screen>
  );
};
