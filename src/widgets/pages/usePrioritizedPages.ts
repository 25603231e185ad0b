import {useEffect} from 'react';
import {pagesPrioritized} from '../../features/pages/pageTransfersSlice';
import type {RecordPage} from '../../shared/api/types';
import {useAppDispatch} from '../../shared/store/hooks';

/** Moves `pages` to the front of the transfer queue. */
export const usePrioritizedPages = (pages: RecordPage[]): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(pagesPrioritized(pages.map(page => page.id)));
  }, [dispatch, pages]);
};
