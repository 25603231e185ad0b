import Copy from 'lucide-react-native/icons/copy';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectDuplicatedMedicines} from '../../features/family/selectDuplicatedMedicines';
import {stopMedicine} from '../../features/medicineChanges/changeMedicineMode';
import {formatList} from '../../features/medicines/describeSchedule';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {Banner, Button, useSaveAction} from '../../shared/ui';

/** Renders nothing unless a medicine would ring twice. */
export const DuplicatedMedicinesBanner = (): ReactNode => {
  const {t} = useTranslation('family');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  const duplicates = useAppSelector(selectDuplicatedMedicines);
  if (duplicates.length === 0) {
    return null;
  }

  const stopDuplicates = async () => {
    for (const {memberId, medicine} of duplicates) {
      await dispatch(stopMedicine(memberId, medicine.id));
    }
  };

  const names = formatList(duplicates.map(({medicine}) => medicine.name));
  return (
    <Banner
      tone="warning"
      icon={Copy}
      title={t('duplicates.title')}
      message={t('duplicates.message', {names})}
    >
      <Button
        variant="inverse"
        size="compact"
        label={t('duplicates.action')}
        onPress={() => runSave(stopDuplicates)}
      />
    </Banner>
  );
};
