import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_TYPES} from '../../features/records/recordQueries';
import type {MedicalRecord, RecordType} from '../../shared/api/types';
import {PresetChips} from '../../shared/ui';

type RecordTypeFilterProps = {
  records: MedicalRecord[];
  value: RecordType | null;
  onChange: (type: RecordType | null) => void;
};

/** Offers only the selected type and those that `records` have, which keeps the header short. */
export const RecordTypeFilter = ({
  records,
  value,
  onChange,
}: RecordTypeFilterProps): ReactNode => {
  const {t} = useTranslation('records');
  const types = RECORD_TYPES.filter(
    type => type === value || records.some(record => record.type === type),
  );
  return (
    <PresetChips
      presets={[null, ...types].map(type => ({
        label: t(`filters.${type ?? 'all'}`),
        value: type,
      }))}
      value={value}
      onChange={onChange}
    />
  );
};
