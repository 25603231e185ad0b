import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../theme';

type TouchableProps = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** The name that screen readers announce. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a name, a role, the minimum target size and a pressed state. */
export const Touchable = ({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode => (
  <Pressable
    aria-label={label}
    role={role}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      pressableProps.disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: sizes.control, minHeight: sizes.control},
  pressed: {opacity: 0.75, transform: [{scale: 0.985}]},
  disabled: {opacity: 0.55},
});
