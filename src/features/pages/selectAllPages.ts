import {createSelector} from '@reduxjs/toolkit';
import {mapValues} from 'es-toolkit';
import {shallowEqual} from 'react-redux';
import type {RecordPage} from '../../shared/api/types';
import {selectMemberDataById} from '../entities/selectors';

export type MemberPage = RecordPage & {memberId: string};

// Keeps its identity when another table changes, so that answering a dose scans no pages.
const selectPageTables = createSelector(
  [selectMemberDataById],
  dataById => mapValues(dataById, data => data.recordPages),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

export const selectAllPages = createSelector(
  [selectPageTables],
  (tableByMemberId): MemberPage[] =>
    Object.entries(tableByMemberId).flatMap(([memberId, table]) =>
      Object.values(table).map(page => ({...page, memberId})),
    ),
);
