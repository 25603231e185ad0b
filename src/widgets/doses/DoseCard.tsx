import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDoseName} from '../../features/doses/describeDose';
import type {Dose} from '../../features/doses/dose';
import {listUndoableAnswers} from '../../features/doses/undoAnswers';
import type {MemberData} from '../../features/entities/memberData';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {colors, radii, sizes, spacing, tones} from '../../shared/theme';
import {Card} from '../../shared/ui';
import {AnswerArea} from './AnswerArea';
import {DoseLabel} from './DoseLabel';
import {statusAppearances} from './statusAppearances';
import {StatusLine} from './StatusLine';
import {StockEmptyWarning} from './StockEmptyWarning';
import {UndoButton} from './UndoButton';
import {useAnswerText} from './useAnswerText';

type DoseCardProps = PropsWithChildren<{data: MemberData; dose: Dose}>;

/** One medicine of the Dose screen. Its child is its buttons, which the answer replaces. */
export const DoseCard = ({data, dose, children}: DoseCardProps): ReactNode => {
  const now = useAppSelector(selectNow);
  const {describeAnswer} = useAnswerText(data.member);
  const appearance = statusAppearances[dose.status];
  const backgroundColor = colors[tones[appearance.tone].background];

  return (
    <Card>
      <AnswerArea isAnswered={dose.answer !== null}>
        <DoseLabel dose={dose} />
        {dose.answer ? (
          <View aria-live="polite" style={[styles.answer, {backgroundColor}]}>
            <StatusLine label={describeAnswer(dose.answer)} {...appearance} />
          </View>
        ) : (
          children
        )}
      </AnswerArea>
      {dose.answer ? (
        <UndoButton
          variant="text"
          memberId={data.member.id}
          answers={listUndoableAnswers([dose], now)}
          subject={formatDoseName(dose)}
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
