import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isUnanswered} from '../../features/doses/dose';
import {buildSlotId, type Slot} from '../../features/doses/slots';
import type {MemberData} from '../../features/entities/memberData';
import {spacing} from '../../shared/theme';
import {Button, Card} from '../../shared/ui';
import {AnswerArea} from '../doses/AnswerArea';
import {AnswerSummary} from '../doses/AnswerSummary';
import {DoseList} from '../doses/DoseList';
import {SnoozeBadge} from '../doses/SnoozeBadge';
import {StockEmptyWarning} from '../doses/StockEmptyWarning';
import {useAnswerText} from '../doses/useAnswerText';
import {useStatusTexts} from '../doses/useStatusTexts';
import {SlotCardActions} from './SlotCardActions';
import {SlotCardHeading} from './SlotCardHeading';
import {useVisibleDoseCount} from './useVisibleDoseCount';

type SlotCardProps = PropsWithChildren<{data: MemberData; slot: Slot}>;

/** A due, missed or next slot. A long list follows the buttons, which then need no scrolling. */
export const SlotCard = ({data, slot, children}: SlotCardProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const {member} = data;
  const {doses} = slot;
  const {sharedText, statusTexts} = useStatusTexts(member, doses);
  const {describeAnswerDetail} = useAnswerText(member);
  const isLongList = doses.length > useVisibleDoseCount();
  const slotId = buildSlotId(member.id, slot);
  const unansweredDoses = doses.filter(isUnanswered);
  const isAnswered = unansweredDoses.length === 0;
  const firstAnswer = doses[0]?.answer;
  const sharedDetail =
    sharedText && firstAnswer && describeAnswerDetail(firstAnswer);
  const doseList = <DoseList doses={doses} statusTexts={statusTexts} />;

  return (
    <Card isRaised>
      <AnswerArea isAnswered={isAnswered}>
        <SlotCardHeading member={member} slot={slot} showsCount={isLongList} />
        {!isLongList && doseList}
        {isAnswered ? (
          <AnswerSummary doses={doses} detail={sharedDetail} />
        ) : (
          <SlotCardActions member={member} slot={slot} />
        )}
      </AnswerArea>
      {!isAnswered && <SnoozeBadge slotId={slotId} />}
      <StockEmptyWarning
        data={data}
        medicines={unansweredDoses.map(dose => dose.medicine)}
      />
      {isLongList && doseList}
      {unansweredDoses.length > 1 && (
        <Button
          variant="text"
          size="compact"
          icon={ListChecks}
          label={t('actions.answerSeparately')}
          onPress={() => navigation.navigate('Dose', slotId)}
          style={styles.textButton}
        />
      )}

      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  textButton: {marginVertical: -spacing.small},
});
