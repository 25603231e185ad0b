import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../shared/ui';
import type {MedicineProps} from './useMedicine';

/** A paused or stopped medicine continues its schedule. A finished course needs new dates. */
export const RestartButton = ({
  data,
  overview: {medicine, status},
}: MedicineProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  return (
    <Button
      icon={Play}
      label={t(status === 'paused' ? 'actions.resume' : 'actions.restart')}
      onPress={() =>
        navigation.navigate(
          status === 'finished' ? 'MedicineForm' : 'ResumeMedicines',
          {memberId: data.member.id, medicineId: medicine.id},
        )
      }
    />
  );
};
