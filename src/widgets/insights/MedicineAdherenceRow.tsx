import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatAdherence} from '../../features/doses/calculateAdherence';
import type {Dose} from '../../features/doses/dose';
import type {MedicineState} from '../../features/doses/medicineState';
import {calculateMedicineAdherence} from '../../features/insights/adherenceReport';
import {describeTakenCount} from '../../features/insights/describeAdherence';
import type {LocalDate} from '../../shared/time';
import {layoutStyles, ProgressBar, Row, Text} from '../../shared/ui';
import {MedicineLink} from './MedicineLink';

type MedicineAdherenceRowProps = {
  memberId: string;
  state: MedicineState;
  /** The counted doses since `startDate`, of any medicine. */
  doses: Dose[];
  startDate: LocalDate;
};

/** Opens the medicine's counted doses, or the medicine itself when it has none. */
export const MedicineAdherenceRow = ({
  memberId,
  state,
  doses,
  startDate,
}: MedicineAdherenceRowProps): ReactNode => {
  const navigation = useNavigation();
  const medicineId = state.medicine.id;
  const adherence = calculateMedicineAdherence(doses, medicineId);
  const {percent} = adherence;
  return (
    <MedicineLink
      state={state}
      detail={describeTakenCount(adherence)}
      childrenLabel={formatAdherence(adherence)}
      onPress={() =>
        percent === null
          ? navigation.navigate('MedicineDetail', {memberId, medicineId})
          : navigation.navigate('CountedDoses', {
              memberId,
              startDate,
              medicineIds: [medicineId],
            })
      }
    >
      <Row>
        <View style={layoutStyles.fill}>
          <ProgressBar fraction={(percent ?? 0) / 100} />
        </View>
        <Text variant="bodyStrong" align="right" style={styles.percent}>
          {formatAdherence(adherence)}
        </Text>
      </Row>
    </MedicineLink>
  );
};

const styles = StyleSheet.create({percent: {minWidth: 62}});
