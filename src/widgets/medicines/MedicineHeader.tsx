import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../shared/theme';
import {IconTile, Row, Text} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';
import {medicineGlyphs} from './medicineGlyphs';
import {MedicineStatusBadge} from './MedicineStatusBadge';
import type {MedicineProps} from './useMedicine';

export const MedicineHeader = ({data, overview}: MedicineProps): ReactNode => {
  const {t} = useTranslation('dosage');
  const {forLabel} = useMemberLabels(data.member);
  const {medicine, version} = overview;
  const product = compact([
    version.strength,
    version.form !== 'other' && t(`form.${version.form}`),
  ]).join(' · ');
  return (
    <View style={styles.header}>
      <Row wraps style={styles.row}>
        <IconTile
          icon={medicineGlyphs[version.form]}
          color={medicine.color}
          size={sizes.mainButton}
        />
        <View style={styles.name}>
          {forLabel ? <Text color="textSecondary">{forLabel}</Text> : null}
          <Text role="heading" variant="heading">
            {medicine.name}
          </Text>
          {product ? <Text color="textSecondary">{product}</Text> : null}
        </View>
      </Row>
      <MedicineStatusBadge state={overview} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.gap, padding: spacing.tiny},
  row: {gap: spacing.gap},
  name: {maxWidth: '100%'},
});
