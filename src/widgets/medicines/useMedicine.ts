import type {MemberData} from '../../features/entities/memberData';
import {selectMemberData} from '../../features/entities/selectors';
import {
  listMedicineOverviews,
  type MedicineOverview,
} from '../../features/stock/medicineOverviews';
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
  const overview =
    data &&
    listMedicineOverviews(data, now).find(
      ({medicine}) => medicine.id === medicineId,
    );
  return overview ? {data, overview} : null;
};
