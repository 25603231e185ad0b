import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {answerDoses, type Answer} from '../../features/doses/answerDoses';
import {isUnanswered, type Dose} from '../../features/doses/dose';
import {buildSlotId, isEarlyAnswer} from '../../features/doses/slots';
import {snoozeSlot} from '../../features/reminders/snooze';
import type {Member} from '../../shared/api/types';
import {useAppDispatch} from '../../shared/store/hooks';
import type {LocalTime} from '../../shared/time';
import {useConfirmation, useSaveAction, useToast} from '../../shared/ui';
import {useMemberTime} from './useMemberTime';

type SlotActions = {
  takeLabel: string;
  skipLabel: string;
  /** Missed doses open the screen that asks when they were taken. */
  takeDoses: () => void;
  skipDoses: () => void;
  snoozeDoses: (onSnoozed?: () => void) => void;
};

/** Acts on the unanswered ones of `doses`, so a dose that is not on screen is never answered. */
export const useSlotActions = (
  member: Member,
  slotTime: LocalTime,
  doses: Dose[],
): SlotActions => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const {now, describeTime} = useMemberTime(member);
  const slotId = buildSlotId(member.id, slotTime);
  const unansweredDoses = doses.filter(isUnanswered);
  const doseKeys = unansweredDoses.map(dose => dose.key);
  const count = doseKeys.length;
  const isMissed = unansweredDoses.some(dose => dose.status === 'missed');

  const saveAnswer = (status: Answer['status']) =>
    runSave(async () => {
      const isConfirmed =
        !unansweredDoses.some(dose => isEarlyAnswer(dose, now)) ||
        (await requestConfirmation({
          title: t('early.title'),
          message: t('early.message', {count, when: describeTime(slotTime)}),
          confirmLabel: t(`early.${status}`),
        }));
      if (isConfirmed) {
        await dispatch(answerDoses(slotId, {status, doseKeys}));
        // The pressed button unmounts, and iOS has no live regions.
        AccessibilityInfo.announceForAccessibility(t(`status.${status}`));
      }
    });

  return {
    takeLabel: isMissed
      ? t('actions.takeLate', {count})
      : t('actions.take', {count: doses.length}),
    skipLabel: isMissed ? t('actions.skipLate', {count}) : t('actions.skip'),
    takeDoses: () =>
      isMissed
        ? navigation.navigate('LateDose', {...slotId, doseKeys})
        : saveAnswer('taken'),
    skipDoses: () => saveAnswer('skipped'),
    snoozeDoses: onSnoozed =>
      runSave(async () => {
        await dispatch(snoozeSlot(slotId));
        showToast({tone: 'success', message: t('snoozed')});
        onSnoozed?.();
      }),
  };
};
