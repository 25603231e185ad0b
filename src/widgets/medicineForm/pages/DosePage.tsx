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
import type {MealRelation} from '../../../shared/api/types';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Card, Field, PresetChips} from '../../../shared/ui';
import {AmountFields} from '../fields/AmountFields';
import {AmountPatternRow} from '../fields/AmountPatternRow';
import {DoseTimesCard} from '../fields/DoseTimesCard';
import {TaperSteps} from '../fields/TaperSteps';
import type {FormPageProps} from '../formPageProps';

const MEAL_RELATIONS: MealRelation[] = ['before', 'with', 'after', 'any'];

export const DosePage = (props: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  const {values, setValues} = props;
  const amountPattern = getAmountPattern(values);
  const doseUnits = union(DOSE_UNITS_BY_FORM[values.form], [values.doseUnit]);
  const unit = formatUnitLabel(values.doseUnit);
  return (
    <>
      {doseUnits.length > 1 && (
        <Card>
          <Field label={t('amount.unit')}>
            <PresetChips
              presets={doseUnits.map(value => ({
                label: formatUnitLabel(value),
                value,
              }))}
              value={values.doseUnit}
              onChange={doseUnit => setValues({doseUnit})}
            />
          </Field>
        </Card>
      )}
      {amountPattern === 'constant' && (
        <Card>
          <AmountFields
            name="amounts"
            values={values}
            label={
              hasAmountPerTime(values) ? unit : t('amount.eachTime', {unit})
            }
          />
        </Card>
      )}
      {amountPattern === 'byWeekday' && (
        <Card>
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
        </Card>
      )}
      {amountPattern === 'taper' && <TaperSteps {...props} />}
      {values.frequency !== 'asNeeded' && (
        <>
          <AmountPatternRow {...props} />
          <DoseTimesCard {...props} />
        </>
      )}
      <Card>
        <Field label={t('meals.label')}>
          <PresetChips
            presets={MEAL_RELATIONS.map(value => ({
              label: t(`meals.${value}`),
              value,
            }))}
            value={values.mealRelation}
            onChange={mealRelation => setValues({mealRelation})}
          />
        </Field>
      </Card>
    </>
  );
};
