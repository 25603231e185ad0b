import {compact} from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isSlotOverdue} from '../../features/doses/getHomeAgenda';
import type {Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import {listUndoableAnswers} from '../../features/doses/undoAnswers';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {sizes, spacing, useIsNarrow} from '../../shared/theme';
import {Badge, Row, Text} from '../../shared/ui';
import {DoseStatusBadge} from '../doses/DoseStatusBadge';
import {UndoButton} from '../doses/UndoButton';
import {useMemberTime} from '../doses/useMemberTime';
import {useMemberLabels} from '../members/useMemberLabels';

type SlotCardHeadingProps = {member: Member; slot: Slot; showsCount: boolean};

export const SlotCardHeading = ({
  member,
  slot,
  showsCount,
}: SlotCardHeadingProps): ReactNode => {
  const {t} = useTranslation(['home', 'doses']);
  const {formatTime, formatRelativeDate} = useDateTimeFormatter();
  const {isOwn, label, forLabel} = useMemberLabels(member);
  const isNarrow = useIsNarrow();
  const {now, today, getZoneNote} = useMemberTime(member);
  const status = getSlotStatus(slot.doses, now);
  const isOverdue = isSlotOverdue(slot, now);
  const time = formatTime(slot.timeOfDay);
  const count = slot.doses.length;
  const notes = compact([
    getZoneNote(slot),
    slot.localDate !== today && formatRelativeDate(slot.localDate, today),
    showsCount && t('doses:listedBelow', {count}),
  ]);

  const renderStatus = () => {
    if (status === 'pending') {
      return <Badge tone="neutral" icon={Clock} label={t('nextBadge')} />;
    }
    if (status === 'due' || status === 'missed') {
      return <DoseStatusBadge status={status} />;
    }
    const answers = listUndoableAnswers(slot.doses, now);
    return <UndoButton memberId={member.id} answers={answers} subject={time} />;
  };

  return (
    <View style={styles.heading}>
      <Row wraps justify="space-between" style={styles.titleRow}>
        <Text role="heading" variant={isNarrow ? 'sectionTitle' : 'title'}>
          {time}
        </Text>
        {renderStatus()}
      </Row>
      {!isOwn && !isOverdue && <Text variant="itemTitle">{forLabel}</Text>}
      {notes.map(note => (
        <Text key={note} color="textSecondary">
          {note}
        </Text>
      ))}
      {isOverdue && (
        <Text variant="itemTitle">
          {t(isOwn ? 'ownMissedQuestion' : 'memberMissedQuestion', {
            count,
            time,
            name: label,
          })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: spacing.tiny},
  // As tall as Undo, which replaces the badge.
  titleRow: {
    alignContent: 'center',
    minHeight: sizes.control,
    marginTop: -spacing.tiny,
  },
});
