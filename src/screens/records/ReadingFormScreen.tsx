import type {ReactNode} from 'react';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {ReadingForm} from '../../widgets/records/ReadingForm';

export const ReadingFormScreen = ({
  route,
}: ScreenProps<'ReadingForm'>): ReactNode => {
  const {memberId, recordId, readingId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const record = data?.records[recordId];
  const reading = readingId ? data?.labReadings[readingId] : undefined;
  if (!data || !record || (readingId && !reading)) {
    return <RemovedItemScreen />;
  }
  return <ReadingForm data={data} record={record} reading={reading} />;
};
