import {useMemo} from 'react';
import {findDueSlot} from '../../features/doses/findDueSlot';
import type {Slot} from '../../features/doses/slots';
import {selectMemberData} from '../../features/entities/selectors';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';

export const useDueSlot = (memberId: string): Slot | undefined => {
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const now = useAppSelector(selectNow);
  return useMemo(() => data && findDueSlot(data, now), [data, now]);
};
