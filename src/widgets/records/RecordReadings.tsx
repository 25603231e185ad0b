import {useNavigation} from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {listRecordReadings} from '../../features/records/labReadings';
import {formatReading} from '../../features/records/readingValue';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {ListRow} from '../../shared/ui';
import {RecordSection} from './RecordSection';

type RecordReadingsProps = {data: MemberData; recordId: string};

export const RecordReadings = ({
  data,
  recordId,
}: RecordReadingsProps): ReactNode => {
  const {t} = useTranslation('records');
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  const openForm = (readingId?: string) =>
    navigation.navigate('ReadingForm', {
      memberId: data.member.id,
      recordId,
      readingId,
    });
  return (
    <RecordSection
      title={t('readings.title')}
      emptyMessage={t('readings.empty')}
      addLabel={t('readings.add')}
      onAdd={() => openForm()}
    >
      {listRecordReadings(data, recordId).map(reading => (
        <ListRow
          key={reading.id}
          icon={FlaskConical}
          iconColor="mint"
          title={reading.label}
          subtitle={`${formatReading(reading)}, ${formatDate(reading.takenOn, 'short')}`}
          onPress={() => openForm(reading.id)}
        />
      ))}
    </RecordSection>
  );
};
