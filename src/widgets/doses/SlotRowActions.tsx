import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import {listUndoableAnswers} from '../../features/doses/undoAnswers';
import {formatList} from '../../features/medicines/describeSchedule';
import type {Member} from '../../shared/api/types';
import {spacing} from '../../shared/theme';
import {Button, layoutStyles, Row} from '../../shared/ui';
import {UndoButton} from './UndoButton';
import {useMemberTime} from './useMemberTime';
import {useSlotActions} from './useSlotActions';

type SlotRowActionsProps = {member: Member; slot: Slot};

/** Renders nothing unless the slot has a missed dose or an answer that can be undone. */
export const SlotRowActions = ({
  member,
  slot,
}: SlotRowActionsProps): ReactNode => {
  const {t} = useTranslation('doses');
  const {now, describeTime} = useMemberTime(member);
  const {takeLabel, takeDoses} = useSlotActions(member, slot, slot.doses);
  const answers = listUndoableAnswers(slot.doses, now);
  const answeredDoses = slot.doses.filter(dose => dose.answer);
  const undoneNames = answeredDoses
    .filter(({answer}) => answer && answers.includes(answer))
    .map(dose => dose.medicine.name);
  const undoLabel =
    undoneNames.length < answeredDoses.length
      ? t('actions.undoSome', {names: formatList(undoneNames)})
      : undefined;
  const isMissed = getSlotStatus(slot.doses, now) === 'missed';

  return (
    (isMissed || answers.length > 0) && (
      <Row wraps style={styles.actions}>
        {isMissed && (
          <Button
            variant="secondary"
            size="compact"
            label={takeLabel}
            accessibilityLabel={`${takeLabel}: ${describeTime(slot)}`}
            onPress={takeDoses}
            style={layoutStyles.grow}
          />
        )}
        <UndoButton
          memberId={member.id}
          answers={answers}
          label={undoLabel}
          subject={describeTime(slot)}
        />
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  actions: {paddingHorizontal: spacing.card, paddingBottom: spacing.gutter},
});
