import {compact} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeCourseEnd} from '../../features/medicines/describeSchedule';
import type {VersionTimeline} from '../../features/medicines/scheduleVersions';
import type {MealRelation} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {splitLocalDateTime} from '../../shared/time';
import {Text} from '../../shared/ui';
import {ScheduleReadBack} from './ScheduleReadBack';

type TimelineReadBackProps = {
  timeline: VersionTimeline;
  mealRelation: MealRelation;
};

/** The current schedule, then each change that is not yet in force. */
export const TimelineReadBack = ({
  timeline: {version, pendingVersions},
  mealRelation,
}: TimelineReadBackProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const formatter = useDateTimeFormatter();
  return (
    <>
      <ScheduleReadBack regimen={version} mealRelation={mealRelation} />
      {pendingVersions.map(pending => {
        const {localDate} = splitLocalDateTime(pending.effectiveFrom);
        const end = describeCourseEnd(pending, formatter);
        const heading = compact([
          t('detail.pendingChange', {
            date: formatter.formatDate(localDate, 'withWeekday'),
          }),
          pending.strength !== version.strength &&
            (pending.strength ?? t('changes.noStrength')),
          end && t('changes.ending', {end}),
        ]).join(', ');
        return (
          <Fragment key={pending.id}>
            <Text variant="bodyStrong">{heading}</Text>
            <ScheduleReadBack regimen={pending} mealRelation={mealRelation} />
          </Fragment>
        );
      })}
    </>
  );
};
