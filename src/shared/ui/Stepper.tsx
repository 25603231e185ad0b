import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {IconButton} from './IconButton';
import {Row} from './Row';

type StepperProps = PropsWithChildren<{
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: -1 | 1) => void;
}>;

export const Stepper = ({
  decreaseLabel,
  increaseLabel,
  onStep,
  children,
}: StepperProps): ReactNode => (
  <Row style={styles.row}>
    <IconButton label={decreaseLabel} icon={Minus} onPress={() => onStep(-1)} />
    {children}
    <IconButton label={increaseLabel} icon={Plus} onPress={() => onStep(1)} />
  </Row>
);

const styles = StyleSheet.create({row: {gap: spacing.small}});
