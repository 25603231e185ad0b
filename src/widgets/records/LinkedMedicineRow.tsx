import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MedicineState} from '../../features/doses/medicineState';
import {formatMedicineName} from '../../features/medicines/formatDose';
import {summarizeSchedule} from '../../features/medicines/summarizeSchedule';
import type {Member} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Icon, Touchable} from '../../shared/ui';
import {MedicineLabel} from '../medicines/MedicineLabel';
import {MedicineStatusBadge} from '../medicines/MedicineStatusBadge';
import {useMemberTime} from '../doses/useMemberTime';

type LinkedMedicineRowProps = {member: Member; state: MedicineState};

export const LinkedMedicineRow = ({
  member,
  state,
}: LinkedMedicineRowProps): ReactNode => {
  const navigation = useNavigation();
  const {medicine, version} = state;
  const summary = summarizeSchedule(
    version,
    useMemberTime(member).today,
    useDateTimeFormatter(),
  );
  return (
    <View style={styles.row}>
      <Touchable
        label={`${formatMedicineName(medicine.name, version.strength)}, ${summary}`}
        onPress={() =>
          navigation.navigate('MedicineDetail', {
            memberId: member.id,
            medicineId: medicine.id,
          })
        }
      >
        <MedicineLabel
          medicine={medicine}
          form={version.form}
          strength={version.strength}
          detail={summary}
        >
          <Icon icon={ChevronRight} color="textSecondary" />
        </MedicineLabel>
      </Touchable>
      <MedicineStatusBadge state={state} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.small, paddingVertical: spacing.gap},
});
