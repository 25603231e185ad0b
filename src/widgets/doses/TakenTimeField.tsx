import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TakenTime} from '../../features/doses/takenTime';
import type {Member} from '../../shared/api/types';
import {getTimeZoneCity, type LocalTime} from '../../shared/time';
import {Card, DateField, ListCard, RadioRow, TimeField} from '../../shared/ui';
import {useMemberTime} from './useMemberTime';

type TakenTimeFieldProps = {
  member: Member;
  value: TakenTime;
  onChange: (value: TakenTime) => void;
  /** Offered as "On time". */
  scheduledTime?: LocalTime;
};

export const TakenTimeField = ({
  member,
  value,
  onChange,
  scheduledTime,
}: TakenTimeFieldProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {localNow, today, describeTime, getZoneNote} = useMemberTime(member);
  const timeLabel = getZoneNote(localNow)
    ? t('takenTime.timeInZone', {city: getTimeZoneCity(member.timeZone)})
    : t('takenTime.time');

  const renderChoice = (choice: TakenTime['choice'], time?: LocalTime) => (
    <RadioRow
      title={t(`takenTime.${choice}`)}
      subtitle={time && upperFirst(describeTime(time))}
      isSelected={value.choice === choice}
      onPress={() => onChange({...value, choice})}
    />
  );

  return (
    <>
      <ListCard>
        {scheduledTime && renderChoice('scheduled', scheduledTime)}
        {renderChoice('now', localNow)}
        {renderChoice('custom')}
      </ListCard>
      {value.choice === 'custom' && (
        <Card>
          <TimeField
            label={timeLabel}
            value={value.timeOfDay}
            onChange={timeOfDay => onChange({...value, timeOfDay})}
          />
          <DateField
            label={t('takenTime.date')}
            today={today}
            value={value.localDate}
            onChange={localDate => onChange({...value, localDate})}
          />
        </Card>
      )}
    </>
  );
};
