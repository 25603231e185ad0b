import BellRing from 'lucide-react-native/icons/bell-ring';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {selectUserId} from '../../features/account/accountSlice';
import {findAuthorName} from '../../features/medicineChanges/describeChange';
import {listDosesDroppedBy} from '../../features/medicineChanges/resolveScheduleConflict';
import type {ConflictOption} from '../../features/medicineChanges/scheduleConflicts';
import {
  describeCourseEnd,
  formatTimes,
} from '../../features/medicines/describeSchedule';
import {
  formatMedicineName,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import {summarizeSchedule} from '../../features/medicines/summarizeSchedule';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {Badge, Button, Card, Row, Text} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {TimelineReadBack} from './TimelineReadBack';
import {useDayAndTime} from './useDayAndTime';
import type {MedicineProps} from './useMedicine';

const INACTIVE_MODE_ICONS = {paused: CirclePause, stopped: CircleStop};

type ConflictOptionCardProps = MedicineProps & {
  option: ConflictOption;
  isInUse: boolean;
  onChoose: () => void;
};

export const ConflictOptionCard = ({
  data,
  overview: {medicine},
  option,
  isInUse,
  onChoose,
}: ConflictOptionCardProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const formatter = useDateTimeFormatter();
  const {now, today} = useMemberTime(data.member);
  const {formatInstant} = useDayAndTime(data.member);
  const userId = useAppSelector(selectUserId);
  const {head, version} = option;
  const {mode} = version;
  const isInactive = mode === 'paused' || mode === 'stopped';
  const name = findAuthorName(head, data.member, userId);
  const end = describeCourseEnd(version, formatter);
  const courseDetails = [
    joinNumbersToUnits(formatMedicineName(medicine.name, version.strength)),
    t('changes.starting', {
      date: formatter.formatDate(version.startDate, 'withYear'),
    }),
    end ? t('changes.ending', {end}) : t('changes.noEnd'),
  ];
  const droppedDoses = listDosesDroppedBy(data, medicine, option, now);
  const summary = isInactive
    ? t(`conflict.${mode}`)
    : summarizeSchedule(head, today, formatter);
  return (
    <Card>
      <View accessible>
        <Text variant="itemTitle">
          {name ? t('conflict.enteredBy', {name}) : t('conflict.entered')}
        </Text>
        <Text color="textSecondary">{formatInstant(head.createdAt)}</Text>
      </View>
      {isInUse && (
        <Row>
          <Badge tone="neutral" icon={BellRing} label={t('conflict.inUse')} />
        </Row>
      )}
      {isInactive && (
        <Badge
          tone="warning"
          icon={INACTIVE_MODE_ICONS[mode]}
          label={summary}
        />
      )}
      {mode !== 'stopped' && (
        <>
          <TimelineReadBack
            timeline={option}
            mealRelation={medicine.mealRelation}
          />
          <Text color="textSecondary">{courseDetails.join(', ')}</Text>
        </>
      )}
      {!isInactive && droppedDoses.length > 0 && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('conflict.droppedDoses', {
            times: formatTimes(droppedDoses, formatter),
          })}
        />
      )}
      <Button
        label={t('conflict.choose')}
        accessibilityLabel={`${t('conflict.choose')}: ${summary}`}
        onPress={onChoose}
      />
    </Card>
  );
};
