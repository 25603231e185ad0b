import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatReading} from '../../features/records/readingValue';
import type {DoctorSummary} from '../../features/summary/doctorSummary';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {ListCard, ListRow, SectionTitle} from '../../shared/ui';
import {recordTypeColors} from '../records/recordTypeColors';

type SummaryLinksProps = {memberId: string; summary: DoctorSummary};

/** The latest readings and documents. A section without any is omitted. */
export const SummaryLinks = ({
  memberId,
  summary: {readingSeries, latestRecords},
}: SummaryLinksProps): ReactNode => {
  const {t} = useTranslation(['summary', 'records']);
  const navigation = useNavigation();
  const {formatDate} = useDateTimeFormatter();
  return (
    <>
      {readingSeries.length > 0 && (
        <>
          <SectionTitle title={t('readings')} />
          <ListCard>
            {readingSeries.map(({key, latest}) => (
              <ListRow
                key={key}
                icon={FlaskConical}
                iconColor="mint"
                title={latest.label}
                subtitle={`${formatReading(latest)}\n${formatDate(latest.takenOn, 'shortWithYear')}`}
                onPress={() =>
                  navigation.navigate('ReadingHistory', {
                    memberId,
                    seriesKey: key,
                  })
                }
              />
            ))}
          </ListCard>
        </>
      )}
      {latestRecords.length > 0 && (
        <>
          <SectionTitle title={t('records')} />
          <ListCard>
            {latestRecords.map(({id, type, title, recordDate}) => (
              <ListRow
                key={id}
                icon={FileText}
                iconColor={recordTypeColors[type]}
                title={title}
                subtitle={`${t(`records:types.${type}`)}\n${formatDate(recordDate, 'shortWithYear')}`}
                onPress={() =>
                  navigation.navigate('RecordDetail', {memberId, recordId: id})
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
};
