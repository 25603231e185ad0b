import {upperFirst} from 'es-toolkit';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {
  formatMedicineName,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import type {Medicine, MedicineForm} from '../../shared/api/types';
import {IconTile, layoutStyles, Row, Text} from '../../shared/ui';
import {medicineGlyphs} from './medicineGlyphs';

type MedicineLabelProps = PropsWithChildren<{
  medicine: Pick<Medicine, 'name' | 'color'>;
  form: MedicineForm;
  strength: string | null;
  detail?: string;
}>;

/** A medicine's icon, name and one line of detail. Its child is shown at the trailing edge. */
export const MedicineLabel = ({
  medicine,
  form,
  strength,
  detail,
  children,
}: MedicineLabelProps): ReactNode => (
  <Row>
    <IconTile icon={medicineGlyphs[form]} color={medicine.color} />
    <View accessible style={layoutStyles.fill}>
      <Text variant="itemTitle">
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
