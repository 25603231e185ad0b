import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MedicineState} from '../../features/doses/medicineState';
import type {ScheduleVersion} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {splitLocalDateTime, type LocalDate} from '../../shared/time';
import {Badge, Row} from '../../shared/ui';

type MedicineStatusBadgeProps = {state: MedicineState};

const getEffectiveDate = ({effectiveFrom}: ScheduleVersion): LocalDate =>
  splitLocalDateTime(effectiveFrom).localDate;

/** Renders nothing for a medicine that is being taken and has no pending change. */
export const MedicineStatusBadge = ({
  state: {status, version, pendingVersions},
}: MedicineStatusBadgeProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const {formatDate} = useDateTimeFormatter();

  const getBadgeProps = (): ComponentProps<typeof Badge> | undefined => {
    switch (status) {
      case 'notStarted':
        return {
          tone: 'accent',
          icon: CalendarClock,
          label: t('status.notStarted', {
            date: formatDate(version.startDate, 'short'),
          }),
        };
      case 'paused':
        return {
          tone: 'warning',
          icon: CirclePause,
          label: t('status.paused', {
            date: formatDate(getEffectiveDate(version), 'short'),
          }),
        };
      case 'stopped':
        return {
          tone: 'neutral',
          icon: CircleStop,
          label: t('status.stopped', {
            date: formatDate(getEffectiveDate(version), 'shortWithYear'),
          }),
        };
      case 'finished':
        return {
          tone: 'neutral',
          icon: CalendarCheck,
          label: t('status.finished'),
        };
      case 'taking':
        return (
          pendingVersions[0] && {
            tone: 'accent',
            icon: CalendarClock,
            label: t('status.pendingChange', {
              date: formatDate(getEffectiveDate(pendingVersions[0]), 'short'),
            }),
          }
        );
    }
  };

  const badgeProps = getBadgeProps();
  return (
    badgeProps && (
      <Row>
        <Badge {...badgeProps} />
      </Row>
    )
  );
};
