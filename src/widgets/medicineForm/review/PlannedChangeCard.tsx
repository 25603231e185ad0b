import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeEnteredName} from '../../../features/medicineForm/describeValues';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {splitLocalDateTime} from '../../../shared/time';
import {
  Card,
  DividedList,
  FieldError,
  RadioRow,
  Text,
} from '../../../shared/ui';
import {ScheduleReadBack} from '../../medicines/ScheduleReadBack';
import {FormField} from '../fields/FormField';
import type {ReviewCardProps} from '../formPageProps';

/** Asks about the versions that are not yet in force. Renders nothing without one. */
export const PlannedChangeCard = ({
  values,
  review: {plannedVersions},
}: ReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const {formatDate} = useDateTimeFormatter();
  if (plannedVersions.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('plannedChange.title')}
      </Text>
      {plannedVersions.map(version => (
        <Fragment key={version.id}>
          <Text color="textSecondary">
            {t('plannedChange.from', {
              name: describeEnteredName({
                name: values.name,
                strength: version.strength ?? '',
              }),
              date: formatDate(
                splitLocalDateTime(version.effectiveFrom).localDate,
                'withWeekday',
              ),
            })}
          </Text>
          <ScheduleReadBack
            regimen={version}
            mealRelation={values.mealRelation}
          />
        </Fragment>
      ))}
      <FormField name="keepsPlannedChange">
        {({value, onChange, error}) => (
          <>
            <FieldError message={error} />
            <DividedList>
              <RadioRow
                title={t('plannedChange.keep')}
                isSelected={value === true}
                onPress={() => onChange(true)}
              />
              <RadioRow
                title={t('plannedChange.cancel')}
                isSelected={value === false}
                onPress={() => onChange(false)}
              />
            </DividedList>
          </>
        )}
      </FormField>
    </Card>
  );
};
