import {partition} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {listRecords} from '../../features/records/recordQueries';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {Button, DividedList, RadioRow} from '../../shared/ui';

const BATCH_SIZE = 8;

type RecordPickerProps = {
  data: MemberData;
  value: string | null;
  onChange: (recordId: string | null) => void;
};

/** Chooses a medicine's prescribing record, prescriptions first. Put it in a card or a sheet. */
export const RecordPicker = ({
  data,
  value,
  onChange,
}: RecordPickerProps): ReactNode => {
  const {t} = useTranslation('records');
  const {formatDate} = useDateTimeFormatter();
  const [visibleCount, setVisibleCount] = useState(BATCH_SIZE);
  const records = partition(
    listRecords(data),
    record => record.type === 'prescription',
  ).flat();
  const visibleRecords = records.filter(
    (record, index) => index < visibleCount || record.id === value,
  );
  return (
    <DividedList>
      <RadioRow
        title={t('picker.none')}
        subtitle={records.length === 0 ? t('picker.empty') : undefined}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {visibleRecords.map(({id, title, recordDate, doctorName}) => (
        <RadioRow
          key={id}
          title={title}
          subtitle={[formatDate(recordDate, 'shortWithYear'), doctorName]
            .filter(Boolean)
            .join(', ')}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
      {visibleRecords.length < records.length && (
        <Button
          variant="text"
          label={t('picker.showMore')}
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
    </DividedList>
  );
};
