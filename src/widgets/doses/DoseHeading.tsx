import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Dose} from '../../features/doses/dose';
import {buildSlotId} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {getDayPeriod, type LocalTime} from '../../shared/time';
import {Text} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import {DoseStatusBadge} from './DoseStatusBadge';
import {SnoozeBadge} from './SnoozeBadge';
import {useMemberTime} from './useMemberTime';

type DoseHeadingProps = {member: Member; slotTime: LocalTime; doses: Dose[]};

// A longer list can end out of view, behind "Taken all".
const MAX_UNCOUNTED_DOSES = 2;

/** The time and the person of the Dose screen, drawn on the gradient. */
export const DoseHeading = ({
  member,
  slotTime,
  doses,
}: DoseHeadingProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {formatTime} = useDateTimeFormatter();
  const {isOwn, label} = useMemberLabels(member);
  const {now, today, getZoneNote, describeDate} = useMemberTime(member);
  const {localDate, timeOfDay} = slotTime;
  const zoneNote = getZoneNote(slotTime);
  const status = getSlotStatus(doses, now);

  return (
    <View style={styles.heading}>
      {localDate !== today && (
        <Text variant="itemTitle" color="textOnGradient" align="center">
          {describeDate(localDate)}
        </Text>
      )}
      <Text role="heading" variant="display" color="textOnGradient">
        {formatTime(timeOfDay)}
      </Text>
      {zoneNote ? (
        <Text variant="bodyStrong" color="textOnGradient" align="center">
          {zoneNote}
        </Text>
      ) : null}
      <Text
        variant="lead"
        color="textOnGradient"
        align="center"
        style={styles.subtitle}
      >
        {t(isOwn ? 'dose.ownTitle' : 'dose.memberTitle', {
          count: doses.length,
          name: label,
          period: t(`dose.period.${getDayPeriod(timeOfDay)}`),
        })}
      </Text>
      {doses.length > MAX_UNCOUNTED_DOSES && (
        <Text
          variant="bodyStrong"
          color="textOnGradient"
          align="center"
          style={styles.subtitle}
        >
          {t('listedBelow', {count: doses.length})}
        </Text>
      )}
      {status === 'missed' && <DoseStatusBadge status={status} />}
      {status === 'due' && (
        <SnoozeBadge slotId={buildSlotId(member.id, slotTime)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center'},
  subtitle: {alignSelf: 'stretch', paddingBottom: spacing.small},
});
