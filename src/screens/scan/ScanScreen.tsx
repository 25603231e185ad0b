import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {PrescriptionScanner} from '../../widgets/records/PrescriptionScanner';

export const ScanScreen = ({
  navigation,
  route,
}: ScreenProps<'Scan'>): ReactNode => {
  const {t} = useTranslation('records');
  const showToast = useToast();
  const {memberId, draftId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));

  const openMedicineForm = (recordId: string) => {
    navigation.replace('MedicineForm', {memberId, recordId});
    showToast({tone: 'success', message: t('scan.saved')});
  };

  return data ? (
    <PrescriptionScanner
      member={data.member}
      resumedDraftId={draftId}
      onClose={navigation.goBack}
      onSaved={openMedicineForm}
    />
  ) : (
    <RemovedItemScreen />
  );
};
