import Check from 'lucide-react-native/icons/check';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../shared/api/types';
import type {AppThunk} from '../../shared/store/types';
import {
  BackBar,
  Button,
  FieldError,
  Screen,
  ScreenTitle,
  useSaveAndGoBack,
} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type TakenDoseFormProps<Values extends FieldValues> = PropsWithChildren<{
  title: string;
  member: Member;
  form: UseFormReturn<Values>;
  /** Shown above Save, since the date and the time can be scrolled out of view. */
  timeError: string | undefined;
  createSaveThunk: (values: Values) => AppThunk;
}>;

/** The frame of a form that records a dose with the time it was taken. It saves once, then closes. */
export const TakenDoseForm = <Values extends FieldValues>({
  title,
  member,
  form,
  timeError,
  createSaveThunk,
  children,
}: TakenDoseFormProps<Values>): ReactNode => {
  const {t} = useTranslation('doses');
  const {forLabel, saveLabel} = useMemberLabels(member);
  const {isDirty} = useFormState({control: form.control});
  const {saveAndGoBack, isSaving} = useSaveAndGoBack(isDirty);
  const submitForm = form.handleSubmit(values =>
    saveAndGoBack(createSaveThunk(values), t('takenTime.saved')),
  );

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
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenTitle overline={forLabel} title={title} />
      {children}
    </Screen>
  );
};
