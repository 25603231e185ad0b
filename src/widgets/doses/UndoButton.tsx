import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {undoAnswers} from '../../features/doses/undoAnswers';
import type {DoseEvent} from '../../shared/api/types';
import {useAppDispatch} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Button, useSaveAction} from '../../shared/ui';

type UndoButtonProps = {
  memberId: string;
  answers: DoseEvent[];
  /** The time or medicine that screen readers announce after "Undo". */
  subject: string;
  label?: string;
  variant?: 'neutral' | 'text';
};

/** Renders nothing when `answers` is empty. */
export const UndoButton = ({
  memberId,
  answers,
  subject,
  label,
  variant = 'neutral',
}: UndoButtonProps): ReactNode => {
  const {t} = useTranslation('doses');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  return (
    answers.length > 0 && (
      <Button
        variant={variant}
        size="compact"
        icon={Undo2}
        style={styles[variant]}
        label={label ?? t('actions.undo')}
        accessibilityLabel={`${label ?? t('actions.undo')}: ${subject}`}
        onPress={() => runSave(() => dispatch(undoAnswers(memberId, answers)))}
      />
    )
  );
};

const styles = StyleSheet.create({
  neutral: {maxWidth: '100%'},
  text: {marginVertical: -spacing.small},
});
