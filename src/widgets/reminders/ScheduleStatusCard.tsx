import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {reconcileNotifications} from '../../features/reminders/reconcileNotifications';
import type {ScheduleStatus} from '../../features/reminders/reminderStatusSlice';
import {selectMissingEssentialPermission} from '../../features/reminders/selectors';
import type {PermissionName} from '../../shared/services/ReminderScheduler';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  Button,
  Card,
  Divider,
  IconTile,
  layoutStyles,
  Row,
  Text,
  useSaveAction,
} from '../../shared/ui';
import {useDeviceTimeFormatter} from './useDeviceTimeFormatter';

const APPEARANCES = {
  ready: {icon: BellRing, color: 'mint'},
  attention: {icon: TriangleAlert, color: 'amber'},
  failed: {icon: TriangleAlert, color: 'amber'},
  blocked: {icon: BellOff, color: 'rose'},
  empty: {icon: CalendarClock, color: 'sky'},
} as const;

const getReadiness = (
  {period, hasFailed}: ScheduleStatus,
  missingPermission: PermissionName | undefined,
): keyof typeof APPEARANCES => {
  if (missingPermission === 'notifications') {
    return 'blocked';
  }
  if (hasFailed) {
    return 'failed';
  }
  if (!period) {
    return 'empty';
  }
  return missingPermission ? 'attention' : 'ready';
};

type ScheduleStatusCardProps = {schedule: ScheduleStatus};

export const ScheduleStatusCard = ({
  schedule,
}: ScheduleStatusCardProps): ReactNode => {
  const {t} = useTranslation(['reminders', 'common']);
  const dispatch = useAppDispatch();
  const {formatDay, formatInstant} = useDeviceTimeFormatter();
  const {runSave, isSaving} = useSaveAction();
  const readiness = getReadiness(
    schedule,
    useAppSelector(selectMissingEssentialPermission),
  );
  const period =
    readiness === 'ready' || readiness === 'attention' ? schedule.period : null;

  return (
    <Card isRaised>
      <Row>
        <IconTile {...APPEARANCES[readiness]} size={64} />
        <Text role="heading" variant="heading" style={layoutStyles.fill}>
          {t(`check.${readiness}.title`)}
        </Text>
      </Row>
      {period && (
        <>
          <Text>
            {t('check.next')}{' '}
            <Text variant="bodyStrong">{formatInstant(period.startAt)}</Text>
          </Text>
          <Divider />
          <Text variant="itemTitle">
            {t('check.setUntil', {day: formatDay(period.endAt)})}
          </Text>
        </>
      )}
      <Text color="textSecondary">{t(`check.${readiness}.message`)}</Text>
      {readiness === 'failed' && (
        <Button
          icon={RotateCw}
          label={t('common:actions.retry')}
          isLoading={isSaving}
          onPress={() => runSave(() => dispatch(reconcileNotifications()))}
        />
      )}
    </Card>
  );
};
