import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isUnanswered, type Dose} from '../../features/doses/dose';
import {getSlotStatus} from '../../features/doses/slotStatus';
import type {Member} from '../../shared/api/types';
import type {LocalTime} from '../../shared/time';
import {Button, layoutStyles, Row} from '../../shared/ui';
import {AnswerSummary} from './AnswerSummary';
import {useMemberTime} from './useMemberTime';
import {useSlotActions} from './useSlotActions';

type DoseFooterProps = {
  member: Member;
  slotTime: LocalTime;
  doses: Dose[];
  onClose: () => void;
};

export const DoseFooter = ({
  member,
  slotTime,
  doses,
  onClose,
}: DoseFooterProps): ReactNode => {
  const {t} = useTranslation(['doses', 'common']);
  const {now} = useMemberTime(member);
  const {takeLabel, skipLabel, takeDoses, skipDoses, snoozeDoses} =
    useSlotActions(member, slotTime, doses);

  if (!doses.some(isUnanswered)) {
    return (
      <>
        <AnswerSummary isPanel doses={doses} />
        <Button
          variant="outline"
          label={t('common:actions.done')}
          onPress={onClose}
        />
      </>
    );
  }
  const isDue = getSlotStatus(doses, now) === 'due';
  return (
    <>
      <Button
        variant="inverse"
        size="hero"
        icon={Check}
        label={takeLabel}
        onPress={takeDoses}
      />
      <Row wraps>
        {isDue && (
          <Button
            variant="outline"
            icon={AlarmClock}
            label={t('actions.snoozeWithDuration')}
            onPress={() => snoozeDoses(onClose)}
            style={layoutStyles.grow}
          />
        )}
        {(!isDue || doses.length === 1) && (
          <Button
            variant="outline"
            label={skipLabel}
            onPress={skipDoses}
            style={layoutStyles.grow}
          />
        )}
      </Row>
    </>
  );
};
