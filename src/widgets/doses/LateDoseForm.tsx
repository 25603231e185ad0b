import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {answerDoses} from '../../features/doses/answerDoses';
import type {Dose} from '../../features/doses/dose';
import {buildSlotId} from '../../features/doses/slots';
import {
  createLateDoseSchema,
  getCustomTakenAt,
  type LateDoseValues,
} from '../../features/doses/takenTime';
import type {Member} from '../../shared/api/types';
import {addDays, convertToInstant, type LocalTime} from '../../shared/time';
import {Card} from '../../shared/ui';
import {DoseLabel} from './DoseLabel';
import {TakenDoseForm} from './TakenDoseForm';
import {TakenTimeField} from './TakenTimeField';
import {useMemberTime} from './useMemberTime';

type LateDoseFormProps = {member: Member; slotTime: LocalTime; doses: Dose[]};

const MAX_DAYS_EARLY = 7;

export const LateDoseForm = ({
  member,
  slotTime,
  doses,
}: LateDoseFormProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {now} = useMemberTime(member);
  const {timeZone} = member;
  const {localDate, timeOfDay} = slotTime;
  const minDate = addDays(localDate, -MAX_DAYS_EARLY);
  const form = useForm<LateDoseValues>({
    defaultValues: {takenTime: {choice: 'scheduled', localDate, timeOfDay}},
    resolver: yupResolver(createLateDoseSchema({minDate, now, timeZone})),
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'takenTime',
  });

  const createSaveThunk = ({takenTime}: LateDoseValues) =>
    answerDoses(buildSlotId(member.id, slotTime), {
      status: 'taken',
      doseKeys: doses.map(dose => dose.key),
      takenAt:
        takenTime.choice === 'scheduled'
          ? convertToInstant(localDate, timeOfDay, timeZone)
          : getCustomTakenAt(takenTime, timeZone),
    });

  return (
    <TakenDoseForm
      title={t('takenTime.title', {count: doses.length})}
      member={member}
      form={form}
      timeError={fieldState.error?.message}
      createSaveThunk={createSaveThunk}
    >
      <TakenTimeField
        member={member}
        scheduledTime={slotTime}
        value={field.value}
        onChange={field.onChange}
      />
      <Card>
        {doses.map(dose => (
          <DoseLabel key={dose.key} dose={dose} />
        ))}
      </Card>
    </TakenDoseForm>
  );
};
