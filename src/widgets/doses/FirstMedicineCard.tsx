import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../shared/api/types';
import {Button, EmptyState} from '../../shared/ui';

type FirstMedicineCardProps = {member: Member};

export const FirstMedicineCard = ({
  member,
}: FirstMedicineCardProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={BellRing}
      color="violet"
      title={t('list.noMedicinesTitle')}
      message={t('list.noMedicinesMessage')}
    >
      <Button
        icon={Plus}
        label={t('actions.addMedicine')}
        onPress={() =>
          navigation.navigate('MedicineForm', {memberId: member.id})
        }
      />
    </EmptyState>
  );
};
