import {useState, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  findSameNameMedicine,
  type SameNameMedicine,
} from '../../features/medicineForm/findSameNameMedicine';
import type {MedicineFormValues} from '../../features/medicineForm/formValues';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Button} from '../../shared/ui';
import type {FormPageProps} from './formPageProps';
import {SameNameSheet} from './SameNameSheet';
import type {FormPages} from './useFormPages';

export type OpenExistingMedicine = (
  routeName: 'MedicineForm' | 'Refill',
  medicineId: string,
) => void;

type NextButtonProps = FormPageProps & {
  pages: FormPages;
  onOpenExisting: OpenExistingMedicine;
};

/** Leaves a valid page, after asking about a new medicine whose name is already on the list. */
export const NextButton = ({
  data,
  origin,
  values,
  pages,
  onOpenExisting,
}: NextButtonProps): ReactNode => {
  const {t} = useTranslation(['common', 'medicineForm']);
  const {setError} = useFormContext<MedicineFormValues>();
  const now = useAppSelector(selectNow);
  const [match, setMatch] = useState<SameNameMedicine | null>(null);

  // Set while "Add a different strength" waits for the strength, so that it is not asked twice.
  const [answeredMedicineId, setAnsweredMedicineId] = useState<string>();
  const hasStrength = values.strength.trim() !== '';

  const isAnswered = ({medicine, hasSameStrength}: SameNameMedicine) =>
    medicine.id === answeredMedicineId && hasStrength && !hasSameStrength;

  const submitPage = async () => {
    if (!(await pages.validatePage())) {
      return;
    }
    const sameNameMedicine =
      pages.page === 'medicine' && origin.kind === 'add'
        ? findSameNameMedicine(data, values, now)
        : null;
    return sameNameMedicine && !isAnswered(sameNameMedicine)
      ? setMatch(sameNameMedicine)
      : pages.openNextPage();
  };

  const addBesideExisting = () => {
    setMatch(null);
    if (!match?.hasSameStrength && !hasStrength) {
      setAnsweredMedicineId(match?.medicine.id);
      setError('strength', {message: t('medicineForm:errors.strength')});
    } else {
      pages.openNextPage();
    }
  };

  const openExisting: OpenExistingMedicine = (routeName, medicineId) => {
    setMatch(null);
    onOpenExisting(routeName, medicineId);
  };

  return (
    <>
      <Button
        label={t(pages.returnsToReview ? 'actions.done' : 'actions.next')}
        onPress={submitPage}
      />
      {match && (
        <SameNameSheet
          match={match}
          onUpdate={() => openExisting('MedicineForm', match.medicine.id)}
          onRefill={() => openExisting('Refill', match.medicine.id)}
          onAdd={addBesideExisting}
          onClose={() => setMatch(null)}
        />
      )}
    </>
  );
};
