import Delete from 'lucide-react-native/icons/delete';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../shared/theme';
import {Icon, layoutStyles, Text, Touchable} from '../../shared/ui';

const DIGIT_ROWS = ['123', '456', '789'];

type CodeKeypadProps = {onDigit: (digit: string) => void; onDelete: () => void};

export const CodeKeypad = ({onDigit, onDelete}: CodeKeypadProps): ReactNode => {
  const {t} = useTranslation('account');

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      label={digit}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={layoutStyles.fill} />
        {renderDigitKey('0')}
        <Touchable
          label={t('code.deleteDigit')}
          onPress={onDelete}
          style={styles.key}
        >
          <Icon icon={Delete} size={36} />
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: {flexGrow: 1, justifyContent: 'flex-end', gap: spacing.small},
  row: {flexDirection: 'row', flexGrow: 1, maxHeight: 88, gap: spacing.small},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  digitKey: {backgroundColor: colors.surface},
});
