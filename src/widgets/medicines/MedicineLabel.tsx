import {upperFirst} from 'es-toolkit';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatMedicineName,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import type {Medicine, MedicineForm} from '../../shared/api/types';
import {useIsNarrow} from '../../shared/theme';
import {IconTile, layoutStyles, Row, Text} from '../../shared/ui';
import {medicineGlyphs} from './medicineGlyphs';

type MedicineLabelProps = PropsWithChildren<{
  medicine: Pick<Medicine, 'name' | 'color'>;
  form: MedicineForm;
  strength: string | null;
  detail?: string;
}>;

// On a narrow screen such words, "Bendroflumethiazide" and "Phenoxymethylpenicillin", would break.
const LONG_WORD_PATTERN = /\w{17}/;
const VERY_LONG_WORD_PATTERN = /\w{20}/;

/** A medicine's icon, name and one line of detail. Its child is shown at the trailing edge. */
export const MedicineLabel = ({
  medicine,
  form,
  strength,
  detail,
  children,
}: MedicineLabelProps): ReactNode => {
  const isNarrow = useIsNarrow();
  const isCondensed = isNarrow && LONG_WORD_PATTERN.test(medicine.name);
  const hidesIcon = isNarrow && VERY_LONG_WORD_PATTERN.test(medicine.name);
  return (
    <Row>
      {!hidesIcon && (
        <IconTile icon={medicineGlyphs[form]} color={medicine.color} />
      )}
      <View style={layoutStyles.fill}>
        <Text
          variant={isCondensed ? 'bodyStrong' : 'itemTitle'}
          style={isCondensed && styles.condensed}
        >
          {joinNumbersToUnits(formatMedicineName(medicine.name, strength))}
        </Text>
        {detail ? (
          <Text color="textSecondary">
            {joinNumbersToUnits(upperFirst(detail))}
          </Text>
        ) : null}
      </View>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({condensed: {letterSpacing: -0.4}});
