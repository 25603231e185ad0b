import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Slot} from '../../features/doses/slots';
import {getSlotStatus} from '../../features/doses/slotStatus';
import type {Member} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, Row} from '../../shared/ui';
import {buttonStyles} from '../doses/buttonStyles';
import {useSlotActions} from '../doses/useSlotActions';

type SlotCardActionsProps = {member: Member; slot: Slot};

/** Taken is not the main button before the slot's time, so that it invites no early dose. */
export const SlotCardActions = ({
  member,
  slot,
}: SlotCardActionsProps): ReactNode => {
  const {t} = useTranslation('doses');
  const status = getSlotStatus(slot.doses, useAppSelector(selectNow));
  const {takeLabel, skipLabel, takeDoses, skipDoses, snoozeDoses} =
    useSlotActions(member, slot, slot.doses);
  return (
    <>
      {status !== 'pending' && (
        <Button
          size={status === 'due' ? 'hero' : 'main'}
          icon={Check}
          label={takeLabel}
          onPress={takeDoses}
        />
      )}
      <Row wraps>
        {status === 'pending' && (
          <Button
            variant="secondary"
            size="compact"
            label={takeLabel}
            onPress={takeDoses}
            style={buttonStyles.halfWidth}
          />
        )}
        {status === 'due' && (
          <Button
            variant="secondary"
            size="compact"
            label={t('actions.snooze')}
            onPress={snoozeDoses}
            style={buttonStyles.halfWidth}
          />
        )}
        <Button
          variant="neutral"
          size="compact"
          label={skipLabel}
          onPress={skipDoses}
          style={buttonStyles.halfWidth}
        />
      </Row>
    </>
  );
};
