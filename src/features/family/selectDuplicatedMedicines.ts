import {createSelector} from '@reduxjs/toolkit';
import type {Medicine} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {selectUserId} from '../account/accountSlice';
import {isActiveMedicine, listMedicineStates} from '../doses/medicineState';
import {selectMemberDataById} from '../entities/selectors';
import {findSameNameMedicine} from '../medicineForm/findSameNameMedicine';
import {listOwnMemberData} from '../members/listVisibleMembers';

type DuplicatedMedicine = {memberId: string; medicine: Medicine};

/**
 * Members are never merged, so a patient who joins a family can have one medicine under two own
 * members. Returns the copies outside the linked member, or outside the newest if none is linked.
 */
export const selectDuplicatedMedicines = createSelector(
  [selectMemberDataById, selectUserId, selectNow],
  (dataById, userId, now): DuplicatedMedicine[] => {
    const [primaryData, ...otherData] = listOwnMemberData(
      Object.values(dataById),
      userId,
    );
    return otherData.flatMap(data =>
      listMedicineStates(data, now)
        .filter(isActiveMedicine)
        .filter(({medicine: {name}, version}) => {
          const match =
            primaryData &&
            findSameNameMedicine(
              primaryData,
              {name, strength: version.strength ?? ''},
              now,
            );
          return match?.hasSameStrength && isActiveMedicine(match);
        })
        .map(({medicine}) => ({memberId: data.member.id, medicine})),
    );
  },
);
