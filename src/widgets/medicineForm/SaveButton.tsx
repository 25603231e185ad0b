import Check from 'lucide-react-native/icons/check';
import {useRef, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {findReviewError} from '../../features/medicineForm/findReviewError';
import type {MedicineFormValues} from '../../features/medicineForm/formValues';
import {createReview} from '../../features/medicineForm/review';
import {saveMedicine} from '../../features/medicineForm/saveMedicine';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {Button, useSaveAction} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import type {FormPageProps} from './formPageProps';
import type {FormPages} from './useFormPages';

type SaveButtonProps = FormPageProps & {pages: FormPages; onSaved: () => void};

export const SaveButton = ({
  data,
  origin,
  values,
  pages,
  onSaved,
}: SaveButtonProps): ReactNode => {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const {setError} = useFormContext<MedicineFormValues>();
  const {saveLabel} = useMemberLabels(data.member);
  const {runSave, isSaving} = useSaveAction();
  // The button can be tapped again while its screen is closing.
  const isSaved = useRef(false);

  const submitReview = async () => {
    if (isSaved.current || !(await pages.validatePage())) {
      return;
    }
    const review = createReview(origin, values, {data, now});
    const error = findReviewError(review);
    if (error) {
      setError(error.fieldName, {message: error.message}, {shouldFocus: true});
      return;
    }
    await dispatch(saveMedicine(data.member.id, origin, review.draft.values));
    isSaved.current = true;
    onSaved();
  };

  return (
    <Button
      icon={Check}
      label={saveLabel}
      isLoading={isSaving}
      onPress={() => runSave(submitReview)}
    />
  );
};
