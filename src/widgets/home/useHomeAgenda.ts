import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {
  getHomeAgenda,
  type HomeAgenda,
} from '../../features/doses/getHomeAgenda';
import type {MemberData} from '../../features/entities/memberData';
import {useServices} from '../../shared/services/Services';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {MINUTE_MS} from '../../shared/time';

const ANSWER_RETENTION_MS = 3 * MINUTE_MS;

/** An answered card stays until the user leaves Home or `ANSWER_RETENTION_MS` passes. */
export const useHomeAgenda = (data: MemberData): HomeAgenda => {
  const {clock} = useServices();
  const now = useAppSelector(selectNow);
  const [blurredAt, setBlurredAt] = useState(0);
  useFocusEffect(
    useCallback(() => () => setBlurredAt(clock.getTime()), [clock]),
  );
  const retainAnswersSince = Math.max(blurredAt, now - ANSWER_RETENTION_MS);
  return useMemo(
    () => getHomeAgenda(data, now, retainAnswersSince),
    [data, now, retainAnswersSince],
  );
};
