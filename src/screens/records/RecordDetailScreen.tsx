import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {selectMemberData} from '../../features/entities/selectors';
import {listRecordPages} from '../../features/records/recordQueries';
import {deleteRecord} from '../../features/records/saveRecord';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  layoutStyles,
  ListCard,
  ListRow,
  Row,
  Screen,
  Text,
  useToast,
} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {SharePagesButton} from '../../widgets/pages/SharePagesButton';
import {DeleteButton} from '../../widgets/records/DeleteButton';
import {RecordDetails} from '../../widgets/records/RecordDetails';
import {RecordMedicines} from '../../widgets/records/RecordMedicines';
import {RecordPages} from '../../widgets/records/RecordPages';
import {RecordReadings} from '../../widgets/records/RecordReadings';
import {RecordTitle} from '../../widgets/records/RecordTitle';

export const RecordDetailScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'RecordDetail'>): ReactNode => {
  const {t} = useTranslation(['records', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {memberId, recordId} = params;
  const userId = useAppSelector(selectUserId);
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const record = data?.records[recordId];
  if (!data || !record) {
    return <RemovedItemScreen />;
  }

  const deleteAndClose = async () => {
    // Leaving first keeps RemovedItemScreen out of the closing animation.
    navigation.goBack();
    await dispatch(deleteRecord(memberId, recordId));
    showToast({tone: 'success', message: t('detail.deleted')});
  };

  const readings = <RecordReadings data={data} recordId={recordId} />;
  const isLabReport = record.type === 'lab_report';
  return (
    <Screen header={<BackBar />}>
      <RecordTitle member={data.member} record={record} />
      <RecordPages data={data} recordId={recordId} />
      <Row wraps>
        <SharePagesButton
          title={record.title}
          pages={listRecordPages(data, recordId)}
        />
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('RecordForm', params)}
          style={layoutStyles.grow}
        />
      </Row>
      <RecordDetails record={record} />
      {isLabReport && readings}
      <RecordMedicines data={data} recordId={recordId} />
      {!isLabReport && readings}
      <ListCard>
        <ListRow
          icon={ChartLine}
          iconColor="violet"
          title={t('detail.insights')}
          onPress={() => navigation.navigate('RecordInsights', params)}
        />
      </ListCard>
      {data.member.ownerUserId === userId ? (
        <DeleteButton
          label={t('detail.delete')}
          confirmationTitle={t('detail.deleteTitle', {title: record.title})}
          confirmationMessage={t('detail.deleteMessage')}
          onDelete={deleteAndClose}
        />
      ) : (
        <Text color="textSecondary" align="center">
          {t('detail.ownerDeletes', {name: data.member.link?.ownerName})}
        </Text>
      )}
    </Screen>
  );
};
