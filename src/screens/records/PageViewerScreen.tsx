import type {ReactNode} from 'react';
import {selectMemberData} from '../../features/entities/selectors';
import {listRecordPages} from '../../features/records/recordQueries';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {PageViewer} from '../../widgets/pages/PageViewer';

export const PageViewerScreen = ({
  navigation,
  route,
}: ScreenProps<'PageViewer'>): ReactNode => {
  const {memberId, recordId, pageIndex: requestedIndex = 0} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const record = data?.records[recordId];
  const pages = data ? listRecordPages(data, recordId) : [];
  // Another phone can remove pages while the viewer is open.
  const pageIndex = Math.min(requestedIndex, pages.length - 1);
  const page = pages[pageIndex];
  return record && page ? (
    <PageViewer
      recordTitle={record.title}
      page={page}
      pageIndex={pageIndex}
      pages={pages}
      onPageIndexChange={index => navigation.setParams({pageIndex: index})}
      onClose={navigation.goBack}
    />
  ) : (
    <RemovedItemScreen />
  );
};
