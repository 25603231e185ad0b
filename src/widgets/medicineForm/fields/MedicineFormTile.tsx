import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MedicineForm} from '../../../shared/api/types';
import {colors, radii, spacing} from '../../../shared/theme';
import {Icon, SelectionMark, Text, Touchable} from '../../../shared/ui';
import {medicineGlyphs} from '../../medicines/medicineGlyphs';

type MedicineFormTileProps = {
  form: MedicineForm;
  isSelected: boolean;
  onPress: () => void;
};

/** Half the height of a `ChoiceCard`, since there are seven forms to choose from. */
export const MedicineFormTile = ({
  form,
  isSelected,
  onPress,
}: MedicineFormTileProps): ReactNode => {
  const {t} = useTranslation('dosage');
  return (
    <Touchable
      label={t(`form.${form}`)}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {isSelected ? (
        <SelectionMark isSelected />
      ) : (
        <Icon icon={medicineGlyphs[form]} color="accentText" size={32} />
      )}
      <Text variant="bodyStrong">{t(`form.${form}`)}</Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
    paddingLeft: spacing.gap,
    paddingRight: spacing.tiny,
    borderRadius: radii.field,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
});
