import {useEffect} from 'react';
import {recordPrioritized} from '../../features/pages/pageTransfersSlice';
import {useAppDispatch} from '../../shared/store/hooks';

/** Moves the record's pages to the front of the transfer queue. */
export const usePrioritizedRecord = (recordId: string): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(recordPrioritized(recordId));
  }, [dispatch, recordId]);
};
