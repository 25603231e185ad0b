import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isTaperStepOngoing} from '../../../features/medicineForm/activeChoices';
import {formatUnitLabel} from '../../../features/medicineForm/doseUnits';
import {
  createEmptyTaperStep,
  MAX_TAPER_STEP_COUNT,
  type MedicineFormValues,
} from '../../../features/medicineForm/formValues';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {
  Button,
  Card,
  IconButton,
  layoutStyles,
  Row,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import type {FormPageProps} from '../formPageProps';
import {WarningNote} from '../WarningNote';
import {AmountFields} from './AmountFields';
import {CountField} from './CountField';

export const TaperSteps = ({
  origin,
  values,
  today,
  setValues,
}: FormPageProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {fields, append, remove} = useFieldArray<
    MedicineFormValues,
    'taperSteps'
  >({name: 'taperSteps'});
  const {formatDate} = useDateTimeFormatter();
  const unit = formatUnitLabel(values.doseUnit);
  const startDate = values.startDate ?? today;
  const hasBegun =
    origin.initialValues.amountPattern === 'taper' && startDate < today;

  const renderStep = (key: string, index: number) => {
    const stepNumber = index + 1;
    return (
      <Card key={key}>
        <Row>
          <Text role="heading" variant="heading" style={layoutStyles.fill}>
            {t(index === 0 ? 'taper.firstStep' : 'taper.laterStep')}
          </Text>
          {index > 0 && (
            <IconButton
              variant="neutral"
              icon={Trash}
              label={t('taper.removeStep', {stepNumber})}
              onPress={() => remove(index)}
            />
          )}
        </Row>
        <AmountFields
          name={`taperSteps.${index}.amounts`}
          values={values}
          label={t('amount.inStep', {unit, stepNumber})}
        />
        {!isTaperStepOngoing(values, index) && (
          <CountField
            name={`taperSteps.${index}.dayCount`}
            label={t('taper.dayCount', {stepNumber})}
            presetCounts={[3, 5, 7, 14]}
          />
        )}
        {stepNumber === fields.length && (
          <SwitchRow
            title={t('taper.isOngoing')}
            isOn={values.isLastStepOngoing}
            onChange={isLastStepOngoing => setValues({isLastStepOngoing})}
          />
        )}
      </Card>
    );
  };

  return (
    <>
      {hasBegun && (
        <WarningNote
          message={t('taper.startHint', {date: formatDate(startDate, 'long')})}
        />
      )}
      {fields.map((field, index) => renderStep(field.id, index))}
      {fields.length < MAX_TAPER_STEP_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('taper.addStep')}
          onPress={() => append(createEmptyTaperStep(), {shouldFocus: false})}
        />
      )}
    </>
  );
};
