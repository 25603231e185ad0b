import Circle from 'lucide-react-native/icons/circle';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDoseName} from '../../features/doses/describeDose';
import type {Dose} from '../../features/doses/dose';
import {listUndoableAnswers} from '../../features/doses/undoAnswers';
import type {MemberData} from '../../features/entities/memberData';
import {colors, radii, sizes, spacing, tones} from '../../shared/theme';
import {Button, Card, Row} from '../../shared/ui';
import {AnswerArea} from './AnswerArea';
import {buttonStyles} from './buttonStyles';
import {DoseLabel} from './DoseLabel';
import {statusAppearances} from './statusAppearances';
import {StatusLine} from './StatusLine';
import {StockEmptyWarning} from './StockEmptyWarning';
import {UndoButton} from './UndoButton';
import {useAnswerText} from './useAnswerText';
import {useMemberTime} from './useMemberTime';
import {useSlotActions} from './useSlotActions';

type DoseCardProps = {data: MemberData; dose: Dose};

/** One medicine of the Dose screen, with its own Taken, Skip and Undo. */
export const DoseCard = ({data, dose}: DoseCardProps): ReactNode => {
  const {member} = data;
  const {now} = useMemberTime(member);
  const describeAnswer = useAnswerText(member);
  const {takeLabel, skipLabel, takeDoses, skipDoses} = useSlotActions(
    member,
    dose,
    [dose],
  );
  const name = formatDoseName(dose);
  const appearance = statusAppearances[dose.status];
  const backgroundColor = colors[tones[appearance.tone].background];

  return (
    <Card>
      <DoseLabel dose={dose} />
      <AnswerArea isAnswered={dose.answer !== null}>
        {dose.answer ? (
          <View aria-live="polite" style={[styles.answer, {backgroundColor}]}>
            <StatusLine label={describeAnswer(dose.answer)} {...appearance} />
          </View>
        ) : (
          <Row wraps>
            <Button
              variant="secondary"
              size="compact"
              icon={Circle}
              label={takeLabel}
              accessibilityLabel={`${takeLabel}: ${name}`}
              onPress={takeDoses}
              style={buttonStyles.halfWidth}
            />
            <Button
              variant="neutral"
              size="compact"
              label={skipLabel}
              accessibilityLabel={`${skipLabel}: ${name}`}
              onPress={skipDoses}
              style={buttonStyles.halfWidth}
            />
          </Row>
        )}
      </AnswerArea>
      {dose.answer ? (
        <UndoButton
          memberId={member.id}
          answers={listUndoableAnswers([dose], now)}
          subject={name}
        />
      ) : (
        <StockEmptyWarning data={data} medicines={[dose.medicine]} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
  },
});
