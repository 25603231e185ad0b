import {useMemo} from 'react';
import {getMedicineState} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {selectMemberData} from '../../features/entities/selectors';
import type {MedicineOverview} from '../../features/stock/medicineOverviews';
import {getStockSummary} from '../../features/stock/stockSummary';
import type {MedicineParams} from '../../shared/navigation/medicineRoutes';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';

export type MedicineProps = {data: MemberData; overview: MedicineOverview};

/** Returns null once the medicine or its member is removed, which another phone can cause. */
export const useMedicine = ({
  memberId,
  medicineId,
}: MedicineParams): MedicineProps | null => {
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  return useMemo(() => {
    const medicine = data?.medicines[medicineId];
    const state = data && medicine && getMedicineState(data, medicine, now);
    return state
      ? {data, overview: {...state, stock: getStockSummary(data, state, now)}}
      : null;
  }, [data, medicineId, now]);
};
