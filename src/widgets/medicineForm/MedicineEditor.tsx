import {StackActions, useNavigation} from '@react-navigation/native';
import {compact, isEqual, lowerFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {describeEnteredName} from '../../features/medicineForm/describeValues';
import type {FormOrigin} from '../../features/medicineForm/formOrigin';
import {PAGE_DEFINITIONS} from '../../features/medicineForm/formPages';
import {useLeaveConfirmation} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {useMemberLabels} from '../members/useMemberLabels';
import {PrescriptionPhotoButton} from '../pages/PrescriptionPhotoButton';
import {FormLayout} from './FormLayout';
import type {FormPageProps} from './formPageProps';
import {NextButton, type OpenExistingMedicine} from './NextButton';
import {pageComponents} from './pages/pageComponents';
import {SaveButton} from './SaveButton';
import {useFormPages} from './useFormPages';
import {useHardwareBack} from './useHardwareBack';
import {useMedicineForm} from './useMedicineForm';

type MedicineEditorProps = {
  data: MemberData;
  origin: FormOrigin;
  /** The prescription that is being copied. */
  recordId: string | undefined;
  onSaved: (medicineName: string) => void;
};

/** The pages of the form for one medicine. */
export const MedicineEditor = ({
  data,
  origin,
  recordId,
  onSaved,
}: MedicineEditorProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const navigation = useNavigation();
  const {today} = useMemberTime(data.member);
  const {forLabel} = useMemberLabels(data.member);
  const defaultValues = {
    ...origin.initialValues,
    recordId: recordId ?? origin.initialValues.recordId,
  };
  const {form, values} = useMedicineForm(origin, defaultValues);
  const pages = useFormPages(form, origin, values);
  const hasChanges = !isEqual(values, defaultValues);
  const {allowLeaving} = useLeaveConfirmation(hasChanges);
  useHardwareBack(pages.goBack);

  const {page, openPage} = pages;
  const PageContent = pageComponents[page];
  const pageProps: FormPageProps = {
    data,
    origin,
    values,
    today,
    setValues: form.setValues,
    openPage,
  };

  const getTitle = () => {
    if (page === 'medicine' && recordId && origin.kind === 'add') {
      return t('titles.fromPrescription');
    }
    if (page === 'review' && origin.kind === 'edit' && !hasChanges) {
      return t('titles.edit');
    }
    return page === 'dose' && values.frequency === 'asNeeded'
      ? t('titles.asNeededDose')
      : t(`titles.${page}`);
  };

  const getOverline = () => {
    if (page === 'review') {
      return undefined;
    }
    return page === 'medicine'
      ? forLabel
      : compact([
          describeEnteredName(values),
          forLabel && lowerFirst(forLabel),
        ]).join(', ');
  };

  const openExisting: OpenExistingMedicine = (routeName, medicineId) => {
    const params = {memberId: data.member.id, medicineId};
    // The form stays open under a refill while a prescription can have more medicines to add.
    if (routeName === 'Refill' && recordId) {
      return navigation.navigate('Refill', params);
    }
    allowLeaving();
    navigation.dispatch(StackActions.replace(routeName, {...params, recordId}));
  };

  const finishSaving = () => {
    allowLeaving();
    onSaved(describeEnteredName(values));
  };

  const renderFooter = () => {
    switch (page) {
      case 'review':
        return (
          <SaveButton pages={pages} onSaved={finishSaving} {...pageProps} />
        );
      case 'otherFrequency':
        return null;
      default:
        return (
          <NextButton
            pages={pages}
            onOpenExisting={openExisting}
            {...pageProps}
          />
        );
    }
  };

  return (
    <FormProvider {...form}>
      <FormLayout
        key={page}
        stepNumber={
          origin.kind === 'add' ? PAGE_DEFINITIONS[page].stepNumber : null
        }
        title={getTitle()}
        overline={getOverline()}
        onBack={pages.goBack}
        footer={renderFooter()}
      >
        {recordId && (
          <PrescriptionPhotoButton data={data} recordId={recordId} />
        )}
        <PageContent {...pageProps} />
      </FormLayout>
    </FormProvider>
  );
};
