import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MedicalRecord, Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {TitleForMember} from '../medicines/TitleForMember';

type RecordTitleProps = {member: Member; record: MedicalRecord};

export const RecordTitle = ({member, record}: RecordTitleProps): ReactNode => {
  const {t} = useTranslation('records');
  const {formatDate} = useDateTimeFormatter();
  return (
    <TitleForMember
      member={member}
      title={record.title}
      subtitle={`${t(`types.${record.type}`)}, ${formatDate(record.recordDate, 'withYear')}`}
    />
  );
};
