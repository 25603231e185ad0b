import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {tabListProps} from './tabListProps';
import {Text} from './Text';
import {Touchable} from './Touchable';

type SegmentedControlProps<Value extends string> = {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => (
  <View {...tabListProps} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          label={option.label}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          <Text
            variant="bodyStrong"
            color={isSelected ? 'accentText' : 'textSecondary'}
            align="center"
          >
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.surface},
});
