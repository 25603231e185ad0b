import Clock from 'lucide-react-native/icons/clock';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findLastTakenAnswer} from '../../features/doses/asNeededDoses';
import type {MemberData} from '../../features/entities/memberData';
import {formatDose} from '../../features/medicines/formatDose';
import {convertToLocalTime} from '../../shared/time';
import {Text} from '../../shared/ui';
import {StatusLine} from './StatusLine';
import {useMemberTime} from './useMemberTime';

type LastTakenTextProps = {data: MemberData; medicineId: string};

export const LastTakenText = ({
  data,
  medicineId,
}: LastTakenTextProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {describeTime} = useMemberTime(data.member);
  const answer = useMemo(
    () => findLastTakenAnswer(data, medicineId),
    [data, medicineId],
  );

  if (!answer?.takenAt) {
    return <Text color="textSecondary">{t('asNeeded.neverTaken')}</Text>;
  }
  const when = describeTime(
    convertToLocalTime(answer.takenAt, data.member.timeZone),
  );
  const amount = formatDose(answer.doseQty, answer.doseUnit);
  return (
    <StatusLine
      tone="neutral"
      icon={Clock}
      label={t('asNeeded.lastTaken', {when, amount})}
    />
  );
};
