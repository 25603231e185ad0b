import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, radii, sizes, spacing, useFontStyle} from '../theme';

export type InputProps = TextInputProps & {
  label: string;
  isInvalid?: boolean;
  /** Centres a short value and lets the input share a row. */
  isNumber?: boolean;
  ref?: Ref<TextInput>;
};

export const Input = ({
  label,
  isInvalid,
  isNumber,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode => {
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const {fontFamily, fontSize} = useFontStyle(isNumber ? 'heading' : 'lead');
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      selectTextOnFocus={isNumber}
      onFocus={event => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {fontFamily, fontSize},
        isNumber && styles.number,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
  },
  number: {
    flex: 1,
    minWidth: sizes.control,
    paddingHorizontal: spacing.tiny,
    textAlign: 'center',
  },
  multiline: {
    minHeight: 2 * sizes.mainButton,
    paddingVertical: spacing.gap,
    textAlignVertical: 'top',
  },
  focused: {
    borderColor: colors.accent,
    outlineWidth: 3,
    outlineColor: colors.accentSurface,
  },
  invalid: {borderColor: colors.danger},
});
