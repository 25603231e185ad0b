import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {useToast} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {RecordForm} from '../../widgets/records/RecordForm';

export const RecordFormScreen = ({
  navigation,
  route,
}: ScreenProps<'RecordForm'>): ReactNode => {
  const {t} = useTranslation('records');
  const showToast = useToast();
  const {memberId, recordId, draftId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const record = recordId ? data?.records[recordId] : undefined;
  if (!data || (recordId && !record)) {
    return <RemovedItemScreen />;
  }

  const showSavedRecord = (savedRecordId: string) => {
    if (record) {
      navigation.goBack();
    } else {
      navigation.replace('RecordDetail', {memberId, recordId: savedRecordId});
    }
    showToast({tone: 'success', message: t('form.saved')});
  };

  return (
    <RecordForm
      data={data}
      record={record}
      resumedDraftId={draftId}
      onSaved={showSavedRecord}
    />
  );
};
