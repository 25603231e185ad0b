import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MedicalRecord} from '../../shared/api/types';
import {DetailRow, ListCard} from '../../shared/ui';

const FIELD_NAMES = ['doctorName', 'facility', 'notes'] as const;

type RecordDetailsProps = {record: MedicalRecord};

/** The optional fields that the record has. */
export const RecordDetails = ({record}: RecordDetailsProps): ReactNode => {
  const {t} = useTranslation('records');
  const rows = FIELD_NAMES.flatMap(name => {
    const value = record[name];
    return value
      ? [<DetailRow key={name} label={t(`fields.${name}`)} value={value} />]
      : [];
  });
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
};
