import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes} from '../theme';
import {Icon} from './Icon';

type SelectionMarkProps = {isSelected: boolean};

export const SelectionMark = ({isSelected}: SelectionMarkProps): ReactNode => (
  <View style={[styles.mark, isSelected && styles.selected]}>
    {isSelected && (
      <Icon icon={Check} color="textOnGradient" size={20} strokeWidth={3.2} />
    )}
  </View>
);

const styles = StyleSheet.create({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
});
