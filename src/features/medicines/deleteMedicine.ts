import type {AppThunk} from '../../shared/store/types';
import {commitMutations} from '../entities/commitMutations';

/** Also deletes the medicine's versions, answers and stock entries. */
export const deleteMedicine = (
  memberId: string,
  medicineId: string,
): AppThunk =>
  commitMutations(memberId, () => [
    {operation: 'delete', entityType: 'medicines', id: medicineId},
  ]);
