import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../shared/theme';
import {Text} from '../../shared/ui';

export const CODE_LENGTH = 6;

type CodeInputProps = {code: string; onChange: (text: string) => void};

/** A box per digit under a transparent input, which provides paste and one-time-code autofill. */
export const CodeInput = ({code, onChange}: CodeInputProps): ReactNode => {
  const {t} = useTranslation('account');
  return (
    <View style={styles.row}>
      {range(CODE_LENGTH).map(index => (
        <View
          key={index}
          aria-hidden
          style={[styles.box, index === code.length && styles.activeBox]}
        >
          <Text variant="title">{code[index]}</Text>
        </View>
      ))}
      <TextInput
        aria-label={t('code.label')}
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={onChange}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.small},
  box: {
    flex: 1,
    minHeight: sizes.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  activeBox: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: colors.transparent},
});
