import {useNavigation} from '@react-navigation/native';
import {countBy} from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Folder from 'lucide-react-native/icons/folder';
import Hospital from 'lucide-react-native/icons/hospital';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_TYPES} from '../../features/records/recordQueries';
import type {MedicalRecord, RecordType} from '../../shared/api/types';
import {
  ListCard,
  ListRow,
  SectionTitle,
  type IconComponent,
} from '../../shared/ui';
import {recordTypeColors} from '../records/recordTypeColors';

const RECORD_TYPE_ICONS: Record<RecordType, IconComponent> = {
  prescription: FileText,
  lab_report: FlaskConical,
  discharge: Hospital,
  bill: ReceiptText,
  other: Folder,
};

type RecordCountsProps = {records: MedicalRecord[]};

/** `records` belong to the selected member, whose Records tab each row opens. */
export const RecordCounts = ({records}: RecordCountsProps): ReactNode => {
  const {t} = useTranslation('insights');
  const navigation = useNavigation();
  const countByType = countBy(records, record => record.type);
  return (
    <>
      <SectionTitle title={t('records.title')} />
      <ListCard>
        {RECORD_TYPES.filter(type => type in countByType).map(type => (
          <ListRow
            key={type}
            icon={RECORD_TYPE_ICONS[type]}
            iconColor={recordTypeColors[type]}
            title={t(`records.${type}`, {count: countByType[type]})}
            onPress={() =>
              navigation.navigate(
                'Tabs',
                {screen: 'Records', params: {type}},
                {pop: true},
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
};
