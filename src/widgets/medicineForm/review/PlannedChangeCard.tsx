import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {splitLocalDateTime} from '../../../shared/time';
import {
  Card,
  DividedList,
  FieldError,
  RadioRow,
  Text,
} from '../../../shared/ui';
import {FormField} from '../fields/FormField';
import type {ReviewCardProps} from '../formPageProps';
import {VersionReadBack} from './VersionReadBack';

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
              date: formatDate(
                splitLocalDateTime(version.effectiveFrom).localDate,
                'withWeekday',
              ),
            })}
          </Text>
          <VersionReadBack version={version} values={values} />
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
