import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  describeWarning,
  formatDoseTime,
} from '../../../features/medicineForm/describeWarning';
import type {DateOption} from '../../../features/medicineForm/review';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import type {LocalTime} from '../../../shared/time';
import {
  Card,
  DateField,
  DividedList,
  FieldError,
  Text,
} from '../../../shared/ui';
import {ExpandingRadioRow} from '../fields/ExpandingRadioRow';
import {FormField} from '../fields/FormField';
import type {ReviewCardProps} from '../formPageProps';
import {WarningNote} from '../WarningNote';

/** Asks when an edit begins, with the consequences of each choice. */
export const DateQuestionCard = ({
  today,
  review: {draft, dateOptions, hasLabelChange},
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const formatter = useDateTimeFormatter();
  const {dateQuestion} = draft;
  if (!dateQuestion) {
    return null;
  }
  const lastDose = dateOptions[0]?.lastDose;
  const formatTime = (dose: LocalTime) =>
    formatDoseTime(dose, today, formatter);

  const renderOption = (
    {choice, firstDose, warnings}: DateOption,
    onPress: () => void,
  ) => {
    const isSelected = choice === draft.values.changeDateChoice;
    const isDateKnown = choice !== 'date' || isSelected;
    const message = warnings
      .map(warning => describeWarning(warning, today, formatter))
      .join(' ');
    return (
      <ExpandingRadioRow
        key={choice}
        title={t(`dateQuestion.${dateQuestion}Choices.${choice}`)}
        subtitle={
          isDateKnown && firstDose
            ? t('dateQuestion.firstDose', {time: formatTime(firstDose)})
            : undefined
        }
        isSelected={isSelected}
        onPress={onPress}
      >
        {choice === 'date' && isSelected && (
          <FormField name="changeDate">
            {controlProps => (
              <DateField
                label={t('dateQuestion.date')}
                today={today}
                {...controlProps}
              />
            )}
          </FormField>
        )}
        {isDateKnown && message !== '' && <WarningNote message={message} />}
      </ExpandingRadioRow>
    );
  };

  return (
    <FormField name="changeDateChoice">
      {({onChange, error}) => (
        <Card>
          <Text role="heading" variant="heading">
            {t(`dateQuestion.${dateQuestion}`)}
          </Text>
          {dateQuestion === 'nextDoseDate' && lastDose && (
            <Text color="textSecondary">
              {t('dateQuestion.lastDose', {time: formatTime(lastDose)})}
            </Text>
          )}
          <FieldError message={error} />
          {hasLabelChange && (
            <Text color="textSecondary">{t('dateQuestion.labelNote')}</Text>
          )}
          <DividedList>
            {dateOptions.map(option =>
              renderOption(option, () => onChange(option.choice)),
            )}
          </DividedList>
        </Card>
      )}
    </FormField>
  );
};
