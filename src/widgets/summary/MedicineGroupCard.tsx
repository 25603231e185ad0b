import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MedicineGroup} from '../../features/summary/doctorSummary';
import {colors, radii, spacing} from '../../shared/theme';
import {ListCard, SectionTitle, Text} from '../../shared/ui';
import {MedicineLabel} from '../medicines/MedicineLabel';

type MedicineGroupCardProps = {group: MedicineGroup};

/** Has no control, so that a doctor who scrolls through it changes nothing. */
export const MedicineGroupCard = ({
  group: {title, isCurrent, medicines},
}: MedicineGroupCardProps): ReactNode => {
  const {t} = useTranslation('summary');
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {medicines.length === 0 && (
          <Text variant="itemTitle" style={styles.row}>
            {t('notEntered')}
          </Text>
        )}
        {medicines.map(
          ({state: {medicine, version}, sentences, conflictNote, lastDose}) => (
            <View key={medicine.id} style={styles.row}>
              <MedicineLabel
                medicine={medicine}
                form={version.form}
                strength={version.strength}
              />
              <View
                style={[styles.schedule, isCurrent && styles.currentSchedule]}
              >
                {sentences.map((sentence, index) => (
                  <Text key={index}>{sentence}</Text>
                ))}
              </View>
              {conflictNote ? (
                <Text variant="bodyStrong" color="warning">
                  {conflictNote}
                </Text>
              ) : null}
              <Text color="textSecondary">{lastDose}</Text>
            </View>
          ),
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.small, paddingVertical: spacing.gutter},
  schedule: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  currentSchedule: {backgroundColor: colors.accentSurface},
});
