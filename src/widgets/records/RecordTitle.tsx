import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MedicalRecord, Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {ScreenTitle} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type RecordTitleProps = {member: Member; record: MedicalRecord};

export const RecordTitle = ({member, record}: RecordTitleProps): ReactNode => {
  const {t} = useTranslation('records');
  const {formatDate} = useDateTimeFormatter();
  const {forLabel} = useMemberLabels(member);
  return (
    <ScreenTitle
      overline={forLabel}
      title={record.title}
      subtitle={`${t(`types.${record.type}`)}, ${formatDate(record.recordDate, 'withYear')}`}
    />
  );
};
