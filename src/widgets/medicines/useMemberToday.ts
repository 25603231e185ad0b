import type {Member} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {convertToLocalTime, type LocalDate} from '../../shared/time';

export const useMemberToday = ({timeZone}: Member): LocalDate =>
  convertToLocalTime(useAppSelector(selectNow), timeZone).localDate;
