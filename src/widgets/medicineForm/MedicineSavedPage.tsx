import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {listMedicineStates} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {summarizeSchedule} from '../../features/medicines/summarizeSchedule';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Button, Card, EmptyState, Screen, SectionTitle} from '../../shared/ui';
import {useMemberTime} from '../doses/useMemberTime';
import {MedicineLabel} from '../medicines/MedicineLabel';

type MedicineSavedPageProps = {
  data: MemberData;
  recordId: string;
  medicineName: string;
  onAddAnother: () => void;
  onDone: () => void;
};

/** Follows each medicine that is saved from a prescription. */
export const MedicineSavedPage = ({
  data,
  recordId,
  medicineName,
  onAddAnother,
  onDone,
}: MedicineSavedPageProps): ReactNode => {
  const {t} = useTranslation(['medicineForm', 'common']);
  const formatter = useDateTimeFormatter();
  const {now, today} = useMemberTime(data.member);
  const linkedStates = listMedicineStates(data, now).filter(
    state => state.medicine.recordId === recordId,
  );
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('saved.addAnother')}
        onPress={onAddAnother}
      />

      <Button label={t('common:actions.done')} onPress={onDone} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.confirmation}>
        <EmptyState
          icon={CircleCheck}
          color="mint"
          title={t('saved.title', {name: medicineName})}
          message={t('saved.message')}
        />
      </View>
      {linkedStates.length > 0 && (
        <>
          <SectionTitle title={t('saved.list')} />
          <Card>
            {linkedStates.map(({medicine, version}) => (
              <MedicineLabel
                key={medicine.id}
                medicine={medicine}
                form={version.form}
                strength={version.strength}
                detail={summarizeSchedule(version, today, formatter)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({confirmation: {paddingTop: spacing.gutter}});
