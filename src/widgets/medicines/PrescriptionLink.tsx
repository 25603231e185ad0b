import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {ListCard, ListRow, SectionTitle} from '../../shared/ui';
import type {MedicineProps} from './useMedicine';

export const PrescriptionLink = ({
  data,
  overview: {medicine},
}: MedicineProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  const record = medicine.recordId && data.records[medicine.recordId];
  if (!record) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('detail.prescription')} />
      <ListCard>
        <ListRow
          icon={FileText}
          iconColor="violet"
          title={record.title}
          subtitle={compact([
            record.doctorName,
            formatDate(record.recordDate, 'shortWithYear'),
          ]).join(', ')}
          onPress={() =>
            navigation.navigate('RecordDetail', {
              memberId: data.member.id,
              recordId: record.id,
            })
          }
        />
      </ListCard>
    </>
  );
};
