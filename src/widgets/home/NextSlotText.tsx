import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Slot} from '../../features/doses/slots';
import {formatList} from '../../features/medicines/describeSchedule';
import type {Member} from '../../shared/api/types';
import {Text} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';

type NextSlotTextProps = {member: Member; slot: Slot};

const MAX_NAME_COUNT = 2;

export const NextSlotText = ({member, slot}: NextSlotTextProps): ReactNode => {
  const {t} = useTranslation(['home', 'doses']);
  const {describeTime} = useMemberTime(member);
  const names = slot.doses.map(dose => dose.medicine.name);
  const medicines =
    names.length > MAX_NAME_COUNT
      ? t('doses:medicineCount', {count: names.length})
      : formatList(names);
  return (
    <Text color="textSecondary">
      {t('nextPrefix')}{' '}
      <Text variant="bodyStrong">
        {t('nextSlot', {medicines, when: describeTime(slot)})}
      </Text>
    </Text>
  );
};
