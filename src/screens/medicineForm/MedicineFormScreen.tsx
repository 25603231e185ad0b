import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import {
  createAddOrigin,
  createEditOrigin,
} from '../../features/medicineForm/formOrigin';
import {selectIsReminderSetupComplete} from '../../features/reminders/remindersSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';
import {MedicineEditor} from '../../widgets/medicineForm/MedicineEditor';
import {MedicineSavedPage} from '../../widgets/medicineForm/MedicineSavedPage';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const MedicineFormScreen = ({
  navigation,
  route,
}: ScreenProps<'MedicineForm'>): ReactNode => {
  const {memberId, medicineId, recordId} = route.params;
  const {t} = useTranslation('medicineForm');
  const showToast = useToast();
  const now = useAppSelector(selectNow);
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const isReminderSetupComplete = useAppSelector(selectIsReminderSetupComplete);
  const [origin, setOrigin] = useState(
    () =>
      data &&
      (medicineId
        ? createEditOrigin(data, medicineId, now)
        : createAddOrigin(data, now)),
  );
  const [savedName, setSavedName] = useState<string | null>(null);

  if (
    !data ||
    !origin ||
    (origin.kind !== 'add' && !data.medicines[origin.medicineId])
  ) {
    return <RemovedItemScreen />;
  }

  const closeForm = () =>
    isReminderSetupComplete
      ? navigation.goBack()
      : navigation.replace('ReminderSetup');

  const confirmAndClose = (name: string) => {
    showToast({tone: 'success', message: t('saved.title', {name})});
    closeForm();
  };

  const addAnotherMedicine = () => {
    setOrigin(createAddOrigin(data, now));
    setSavedName(null);
  };

  return recordId && savedName ? (
    <MedicineSavedPage
      data={data}
      recordId={recordId}
      medicineName={savedName}
      onAddAnother={addAnotherMedicine}
      onDone={closeForm}
    />
  ) : (
    <MedicineEditor
      data={data}
      origin={origin}
      recordId={recordId}
      onSaved={recordId ? setSavedName : confirmAndClose}
    />
  );
};
