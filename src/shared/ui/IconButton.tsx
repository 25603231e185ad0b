import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../theme';
import {buttonVariants, type ButtonVariant} from './buttonVariants';
import {Icon, type IconComponent} from './Icon';
import {Touchable} from './Touchable';

type IconButtonProps = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

export const IconButton = ({
  label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactNode => {
  const {foreground, background} = buttonVariants[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}]}
    >
      <Icon icon={icon} color={foreground} size={28} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
