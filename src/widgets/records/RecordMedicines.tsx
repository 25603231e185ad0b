import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {listMedicineStates} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {LinkedMedicineRow} from './LinkedMedicineRow';
import {RecordSection} from './RecordSection';

type RecordMedicinesProps = {data: MemberData; recordId: string};

export const RecordMedicines = ({
  data,
  recordId,
}: RecordMedicinesProps): ReactNode => {
  const {t} = useTranslation('records');
  const navigation = useNavigation();
  const states = listMedicineStates(data, useAppSelector(selectNow)).filter(
    ({medicine}) => medicine.recordId === recordId,
  );
  return (
    <RecordSection
      title={t('detail.medicines')}
      emptyMessage={t('detail.noMedicines')}
      addLabel={t('detail.addMedicines')}
      onAdd={() =>
        navigation.navigate('MedicineForm', {
          memberId: data.member.id,
          recordId,
        })
      }
    >
      {states.map(state => (
        <LinkedMedicineRow
          key={state.medicine.id}
          member={data.member}
          state={state}
        />
      ))}
    </RecordSection>
  );
};
