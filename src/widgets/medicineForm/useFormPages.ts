import {useNavigation} from '@react-navigation/native';
import {cloneDeep} from 'es-toolkit';
import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {convertToDosage} from '../../features/medicineForm/convertToDosage';
import {isSameDosage} from '../../features/medicineChanges/dosage';
import type {FormOrigin} from '../../features/medicineForm/formOrigin';
import {
  getNextPage,
  getValuesAfterLeaving,
  listPagesToValidate,
  PAGE_DEFINITIONS,
  type FormPage,
} from '../../features/medicineForm/formPages';
import type {MedicineFormValues} from '../../features/medicineForm/formValues';
import {useConfirmation} from '../../shared/ui';

export type FormPages = {
  page: FormPage;
  /** True while the next page is the review from which this one was opened. */
  returnsToReview: boolean;
  openPage: (page: FormPage) => void;
  /** Shows the page's errors and scrolls to the first. */
  validatePage: () => Promise<boolean>;
  openNextPage: () => Promise<void>;
  goBack: () => Promise<void>;
};

/** Keeps the stack of visited pages, and lets no invalid value reach the review. */
export const useFormPages = (
  form: UseFormReturn<MedicineFormValues>,
  origin: FormOrigin,
  values: MedicineFormValues,
): FormPages => {
  const {t} = useTranslation(['medicineForm', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const firstPage = origin.kind === 'add' ? 'medicine' : 'review';
  const [pages, setPages] = useState<FormPage[]>([firstPage]);
  const [reviewedValues, setReviewedValues] = useState(origin.initialValues);

  const page = pages.at(-1) ?? firstPage;
  const isChanging = pages.slice(0, -1).includes('review');
  const nextPage = getNextPage(
    page,
    values,
    isChanging ? reviewedValues : null,
  );

  const openPage = (targetPage: FormPage) => {
    if (page === 'review') {
      setReviewedValues(cloneDeep(values));
    }
    form.clearErrors();
    setPages([...pages, targetPage]);
  };

  const findInvalidPage = async () => {
    await form.trigger();
    return listPagesToValidate(values).find(candidate =>
      PAGE_DEFINITIONS[candidate].fieldNames.some(
        fieldName => form.getFieldState(fieldName).invalid,
      ),
    );
  };

  const openReview = () => {
    // A date that was chosen for another dosage can have other consequences.
    if (
      isChanging &&
      !isSameDosage(
        convertToDosage(form.getValues()),
        convertToDosage(reviewedValues),
      )
    ) {
      form.setValue('changeDateChoice', null);
    }
    setPages(
      isChanging
        ? pages.slice(0, pages.indexOf('review') + 1)
        : [...pages, 'review'],
    );
  };

  const openNextPage = async () => {
    if (nextPage !== 'review') {
      return openPage(nextPage);
    }
    const invalidPage = await findInvalidPage();
    return invalidPage ? setPages([...pages, invalidPage]) : openReview();
  };

  const undoUnfinishedChange = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('undoChange.title'),
      message: t('undoChange.message'),
      confirmLabel: t('undoChange.confirm'),
      cancelLabel: t('common:leaveForm.cancel'),
    });
    if (isConfirmed) {
      form.reset(reviewedValues);
      openReview();
    }
  };

  const goBack = async () => {
    if (pages.length === 1) {
      return navigation.goBack();
    }
    if (pages.at(-2) !== 'review') {
      form.setValues(getValuesAfterLeaving(page, values));
      return setPages(pages.slice(0, -1));
    }
    return (await findInvalidPage()) ? undoUnfinishedChange() : openReview();
  };

  return {
    page,
    returnsToReview: isChanging && nextPage === 'review',
    openPage,
    validatePage: () =>
      form.trigger(PAGE_DEFINITIONS[page].fieldNames, {shouldFocus: true}),
    openNextPage,
    goBack,
  };
};
