import {useNavigation} from '@react-navigation/native';
import {upperFirst} from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {MedicineState} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {findFirstDoseAfterResuming} from '../../features/medicineChanges/changeMedicineMode';
import {describeCourseEnd} from '../../features/medicines/describeSchedule';
import {
  formatDose,
  joinNumbersToUnits,
} from '../../features/medicines/formatDose';
import {isAsNeeded} from '../../features/medicines/regimen';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Badge, Button, Card, DetailRow, DividedList} from '../../shared/ui';
import {MedicineLabel} from './MedicineLabel';
import {TimelineReadBack} from './TimelineReadBack';
import {useDayAndTime} from './useDayAndTime';

type ResumeReviewCardProps = PropsWithChildren<{
  data: MemberData;
  state: MedicineState;
}>;

/** What a paused or stopped medicine will do once resumed. Its child is the choice to make. */
export const ResumeReviewCard = ({
  data,
  state,
  children,
}: ResumeReviewCardProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  const {formatLocalTime} = useDayAndTime(data.member);
  const now = useAppSelector(selectNow);
  const {medicine, version} = state;
  const courseEnd = describeCourseEnd(version, useDateTimeFormatter());
  const nextDose = useMemo(
    () => findFirstDoseAfterResuming(data, state, now),
    [data, state, now],
  );
  return (
    <Card style={styles.card}>
      <MedicineLabel
        medicine={medicine}
        form={version.form}
        strength={version.strength}
        detail={medicine.instructions ?? undefined}
      />
      <TimelineReadBack timeline={state} mealRelation={medicine.mealRelation} />
      {!nextDose && !isAsNeeded(version) && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={t('resume.noDosesLeft')}
        />
      )}
      {(nextDose !== null || courseEnd !== null) && (
        <DividedList>
          {nextDose && (
            <DetailRow
              label={t('detail.nextDose')}
              value={joinNumbersToUnits(
                `${formatLocalTime(nextDose)}, ${formatDose(nextDose.doseQty, nextDose.doseUnit)}`,
              )}
            />
          )}
          {courseEnd !== null && (
            <DetailRow label={t('resume.end')} value={upperFirst(courseEnd)} />
          )}
        </DividedList>
      )}
      {children}
      <Button
        variant="text"
        size="compact"
        icon={Pencil}
        label={t('resume.edit')}
        accessibilityLabel={`${t('resume.edit')}: ${medicine.name}`}
        onPress={() =>
          navigation.navigate('MedicineForm', {
            memberId: data.member.id,
            medicineId: medicine.id,
          })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingBottom: spacing.small}});
