import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMembers} from '../../features/members/selectors';
import {
  selectReminderPermissions,
  selectScheduleStatus,
} from '../../features/reminders/reminderStatusSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  ListCard,
  Screen,
  ScreenTitle,
  SectionTitle,
  Skeleton,
} from '../../shared/ui';
import {MemberNotificationsRow} from '../../widgets/reminders/MemberNotificationsRow';
import {PermissionChecks} from '../../widgets/reminders/PermissionChecks';
import {ScheduleStatusCard} from '../../widgets/reminders/ScheduleStatusCard';
import {TestReminderCard} from '../../widgets/reminders/TestReminderCard';
import {TimeZoneRows} from '../../widgets/reminders/TimeZoneRows';

export const ReminderCheckScreen = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const schedule = useAppSelector(selectScheduleStatus);
  const permissions = useAppSelector(selectReminderPermissions);
  const members = useAppSelector(selectMembers);
  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('check.title')} />
      {schedule ? (
        <>
          <ScheduleStatusCard schedule={schedule} />
          <PermissionChecks />
          {permissions.notifications && <TestReminderCard />}
          <SectionTitle title={t('check.members')} />
          <ListCard>
            {members.map(({id, name}) => (
              <MemberNotificationsRow key={id} memberId={id} title={name} />
            ))}
          </ListCard>
          <TimeZoneRows />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};
