import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  recordAsNeededDose,
  type AsNeededMedicine,
} from '../../features/doses/asNeededDoses';
import {
  createAsNeededDoseSchema,
  getCustomTakenAt,
  type AsNeededDoseValues,
} from '../../features/doses/takenTime';
import type {MemberData} from '../../features/entities/memberData';
import {formatDoseUnit} from '../../features/medicines/formatDose';
import {
  formatQuantityInput,
  parseQuantity,
} from '../../features/medicines/quantity';
import {addDays} from '../../shared/time';
import {Card, SectionTitle} from '../../shared/ui';
import {QuantityField} from '../medicines/QuantityField';
import {AsNeededLabel} from './AsNeededLabel';
import {LastTakenText} from './LastTakenText';
import {StockEmptyWarning} from './StockEmptyWarning';
import {TakenDoseForm} from './TakenDoseForm';
import {TakenTimeField} from './TakenTimeField';
import {useMemberTime} from './useMemberTime';

type AsNeededDoseFormProps = AsNeededMedicine & {data: MemberData};

const MAX_DAYS_AGO = 90;

export const AsNeededDoseForm = ({
  data,
  medicine,
  version,
}: AsNeededDoseFormProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {member} = data;
  const {timeZone} = member;
  const {asNeededDoseQty, doseUnit} = version;
  const {now, localNow, today} = useMemberTime(member);
  const minDate = addDays(today, -MAX_DAYS_AGO);
  const form = useForm<AsNeededDoseValues>({
    defaultValues: {
      quantity: asNeededDoseQty ? formatQuantityInput(asNeededDoseQty) : '',
      takenTime: {choice: 'now', ...localNow},
    },
    resolver: yupResolver(createAsNeededDoseSchema({minDate, now, timeZone})),
  });
  const quantity = useController({control: form.control, name: 'quantity'});
  const takenTime = useController({control: form.control, name: 'takenTime'});

  const createSaveThunk = (values: AsNeededDoseValues) => {
    const doseQty = parseQuantity(values.quantity);
    if (doseQty === null) {
      throw new Error('quantity passed validation but does not parse');
    }
    return recordAsNeededDose({
      memberId: member.id,
      medicineId: medicine.id,
      doseQty,
      takenAt: getCustomTakenAt(values.takenTime, timeZone),
    });
  };

  return (
    <TakenDoseForm
      title={t('asNeeded.formTitle')}
      member={member}
      form={form}
      timeError={takenTime.fieldState.error?.message}
      createSaveThunk={createSaveThunk}
    >
      <Card>
        <AsNeededLabel medicine={medicine} version={version} />
        <LastTakenText data={data} medicineId={medicine.id} />
        <StockEmptyWarning data={data} medicines={[medicine]} />
        <QuantityField
          label={t('asNeeded.quantity', {unit: formatDoseUnit(2, doseUnit)})}
          value={quantity.field.value}
          onChange={quantity.field.onChange}
          error={quantity.fieldState.error?.message}
        />
      </Card>
      <SectionTitle title={t('takenTime.title', {count: 1})} />
      <TakenTimeField
        member={member}
        value={takenTime.field.value}
        onChange={takenTime.field.onChange}
      />
    </TakenDoseForm>
  );
};
