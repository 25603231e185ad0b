import {union} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getAmountPattern,
  hasAmountPerTime,
  listDoseWeekdays,
} from '../../../features/medicineForm/activeChoices';
import {
  DOSE_UNITS_BY_FORM,
  formatUnitLabel,
} from '../../../features/medicineForm/doseUnits';
import {formatWeekday} from '../../../features/medicines/describeSchedule';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Card, Chip, Field} from '../../../shared/ui';
import {AmountFields} from '../fields/AmountFields';
import {AmountPatternRow} from '../fields/AmountPatternRow';
import {ChipGrid} from '../fields/ChipGrid';
import {DoseTimesCard} from '../fields/DoseTimesCard';
import {FieldsCard} from '../fields/FieldsCard';
import {MealRelationCard} from '../fields/MealRelationCard';
import {TaperSteps} from '../fields/TaperSteps';
import type {FormPageProps} from '../formPageProps';

export const DosePage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  const {values, setValues} = props;
  const amountPattern = getAmountPattern(values);
  const doseUnits = union(DOSE_UNITS_BY_FORM[values.form], [values.doseUnit]);
  const unit = formatUnitLabel(values.doseUnit);
  const isScheduled = values.frequency !== 'asNeeded';
  // It precedes the long lists of fields that it configures. The key keeps its sheet mounted.
  const patternRow = isScheduled && (
    <AmountPatternRow key="pattern" {...props} />
  );
  return (
    <>
      {doseUnits.length > 1 && (
        <Card>
          <Field label={t('amount.unit')}>
            <ChipGrid>
              {doseUnits.map(doseUnit => (
                <Chip
                  key={doseUnit}
                  label={formatUnitLabel(doseUnit)}
                  isSelected={doseUnit === values.doseUnit}
                  onPress={() => setValues({doseUnit})}
                />
              ))}
            </ChipGrid>
          </Field>
        </Card>
      )}
      {amountPattern !== 'constant' && patternRow}
      {amountPattern === 'constant' && (
        <FieldsCard>
          <AmountFields
            name="amounts"
            values={values}
            label={
              hasAmountPerTime(values) ? unit : t('amount.eachTime', {unit})
            }
          />
        </FieldsCard>
      )}
      {amountPattern === 'byWeekday' && (
        <FieldsCard>
          {listDoseWeekdays(values).map(weekday => (
            <AmountFields
              key={weekday}
              name={`weekdayAmounts.${weekday - 1}`}
              values={values}
              label={t('amount.onWeekday', {
                unit,
                weekday: formatWeekday(weekday, formatter),
              })}
            />
          ))}
        </FieldsCard>
      )}
      {amountPattern === 'taper' && <TaperSteps {...props} />}
      {amountPattern === 'constant' && patternRow}
      {isScheduled && <DoseTimesCard {...props} />}
      <MealRelationCard {...props} />
    </>
  );
};
