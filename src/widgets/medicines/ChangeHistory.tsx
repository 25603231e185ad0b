import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectUserId} from '../../features/account/accountSlice';
import {describeChange} from '../../features/medicineChanges/describeChange';
import {listMedicineChanges} from '../../features/medicineChanges/listMedicineChanges';
import {joinNumbersToUnits} from '../../features/medicines/formatDose';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Button, ListCard, SectionTitle, Text} from '../../shared/ui';
import {useDayAndTime} from './useDayAndTime';
import type {MedicineProps} from './useMedicine';

const COLLAPSED_CHANGE_COUNT = 3;

export const ChangeHistory = ({
  data,
  overview: {medicine},
}: MedicineProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const formatter = useDateTimeFormatter();
  const {formatInstant} = useDayAndTime(data.member);
  const userId = useAppSelector(selectUserId);
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = useMemo(
    () => listMedicineChanges(data, medicine),
    [data, medicine],
  );
  const visibleChanges = isExpanded
    ? changes
    : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return (
    <>
      <SectionTitle title={t('changes.title')} />
      <ListCard>
        {visibleChanges.map(change => (
          <View key={change.version.id} accessible style={styles.row}>
            <Text color="textSecondary">
              {formatInstant(change.version.createdAt)}
            </Text>
            <Text variant="bodyStrong">
              {joinNumbersToUnits(
                describeChange(change, data.member, userId, formatter),
              )}
            </Text>
          </View>
        ))}
        {visibleChanges.length < changes.length && (
          <Button
            variant="text"
            size="compact"
            label={t('changes.showAll', {count: changes.length})}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
};

const styles = StyleSheet.create({row: {paddingVertical: spacing.gap}});
