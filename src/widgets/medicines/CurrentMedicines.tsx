import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isActiveMedicine} from '../../features/doses/medicineState';
import type {MedicineOverview} from '../../features/stock/medicineOverviews';
import type {Member} from '../../shared/api/types';
import {ListCard, ListRow} from '../../shared/ui';
import {MedicineCard} from './MedicineCard';

type CurrentMedicinesProps = {member: Member; overviews: MedicineOverview[]};

/** Medicines that need a refill come first. */
export const CurrentMedicines = ({
  member,
  overviews,
}: CurrentMedicinesProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  return (
    <>
      {sortBy(overviews, [({stock}) => (stock?.isLow ? 0 : 1)]).map(
        overview => (
          <MedicineCard
            key={overview.medicine.id}
            member={member}
            overview={overview}
          />
        ),
      )}
      {overviews.some(isActiveMedicine) && (
        <ListCard>
          <ListRow
            icon={CirclePause}
            title={t('list.pauseAll')}
            subtitle={t('list.pauseAllHint')}
            onPress={() =>
              navigation.navigate('PauseMedicines', {memberId: member.id})
            }
          />
        </ListCard>
      )}
    </>
  );
};
