import {compact} from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MedicineState} from '../../features/doses/medicineState';
import {formatMedicineName} from '../../features/medicines/formatDose';
import {spacing, useIsNarrow} from '../../shared/theme';
import {Icon, Touchable} from '../../shared/ui';
import {MedicineLabel} from '../medicines/MedicineLabel';

type MedicineLinkProps = PropsWithChildren<{
  state: MedicineState;
  detail?: string;
  /** What a screen reader announces in place of `children`. */
  childrenLabel?: string;
  onPress: () => void;
}>;

/** A list row for a medicine. Its children are shown below the name. */
export const MedicineLink = ({
  state: {medicine, version},
  detail,
  childrenLabel,
  onPress,
  children,
}: MedicineLinkProps): ReactNode => {
  // On a narrow screen the name needs the chevron's width.
  const showsChevron = !useIsNarrow();
  return (
    <Touchable
      label={compact([
        formatMedicineName(medicine.name, version.strength),
        detail,
        childrenLabel,
      ]).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <MedicineLabel
        medicine={medicine}
        form={version.form}
        strength={version.strength}
        detail={detail}
      >
        {showsChevron && <Icon icon={ChevronRight} color="textSecondary" />}
      </MedicineLabel>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.small, paddingVertical: spacing.gap},
});
