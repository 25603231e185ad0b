import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import {listUndoableAnswers} from '../../features/doses/undoAnswers';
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
  const {now, describeTime} = useMemberTime(member);
  const {takeLabel, takeDoses} = useSlotActions(member, slot, slot.doses);
  const answers = listUndoableAnswers(slot.doses, now);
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
          subject={describeTime(slot)}
        />
      </Row>
    )
  );
};

const styles = StyleSheet.create({
  actions: {paddingHorizontal: spacing.card, paddingBottom: spacing.gutter},
});
