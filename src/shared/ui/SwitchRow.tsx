import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Icon} from './Icon';
import {ListRow, type ListRowContent} from './ListRow';

type SwitchRowProps = ListRowContent & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the target, since a native switch is smaller than the minimum size. */
export const SwitchRow = ({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): ReactNode => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>
          {isOn && (
            <Icon icon={Check} color="accent" size={18} strokeWidth={3.2} />
          )}
        </View>
      </View>
    }
    {...content}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 62,
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
