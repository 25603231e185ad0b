import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeEnteredName} from '../../../features/medicineForm/describeValues';
import type {MedicineFormValues} from '../../../features/medicineForm/formValues';
import {describeCourseEnd} from '../../../features/medicines/describeSchedule';
import type {ScheduleVersion} from '../../../shared/api/types';
import {useDateTimeFormatter} from '../../../shared/store/hooks';
import {Text} from '../../../shared/ui';
import {ScheduleReadBack} from '../../medicines/ScheduleReadBack';

type VersionReadBackProps = {
  version: ScheduleVersion;
  values: MedicineFormValues;
};

/** A stored version other than the one being edited. */
export const VersionReadBack = ({
  version,
  values: {name, mealRelation},
}: VersionReadBackProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const end = describeCourseEnd(version, useDateTimeFormatter());
  return (
    <>
      <Text variant="bodyStrong">
        {describeEnteredName({name, strength: version.strength ?? ''})}
      </Text>
      <ScheduleReadBack regimen={version} mealRelation={mealRelation} />
      {end !== null && <Text>{t('versionEnd', {end})}</Text>}
    </>
  );
};
