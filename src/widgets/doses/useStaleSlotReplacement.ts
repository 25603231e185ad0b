import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import {isEqual} from 'es-toolkit';
import {useCallback, useState} from 'react';
import {MISSED_AFTER_MS} from '../../features/doses/dose';
import {buildSlotId, type SlotId} from '../../features/doses/slots';
import {useServices} from '../../shared/services/Services';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {useDueSlot} from './useDueSlot';

/**
 * Replaces a Dose screen that was left open for hours with the member's due slot. Yesterday's
 * "All taken" could otherwise be read as today's.
 */
export const useStaleSlotReplacement = (slotId: SlotId): void => {
  const navigation = useNavigation();
  const {clock} = useServices();
  const [openedAt] = useState(() => clock.getTime());
  const isStale = useAppSelector(selectNow) - openedAt >= MISSED_AFTER_MS;
  const dueSlot = useDueSlot(slotId.memberId);

  useFocusEffect(
    useCallback(() => {
      const dueSlotId = dueSlot && buildSlotId(slotId.memberId, dueSlot);
      if (isStale && dueSlotId && !isEqual(dueSlotId, slotId)) {
        navigation.dispatch(StackActions.replace('Dose', dueSlotId));
      }
    }, [dueSlot, isStale, navigation, slotId]),
  );
};
