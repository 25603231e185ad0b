import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {normalizeText} from '../../../features/medicineForm/readValues';
import {spacing} from '../../../shared/theme';
import {Card, DividedList} from '../../../shared/ui';
import {MedicineLabel} from '../../medicines/MedicineLabel';
import {ScheduleReadBack} from '../../medicines/ScheduleReadBack';
import {useMemberLabels} from '../../members/useMemberLabels';
import type {ReviewCardProps} from '../formPageProps';

/** The medicine and its read-back sentence. Its children are rows. */
export const SummaryCard = ({
  data,
  values,
  review,
  children,
}: PropsWithChildren<ReviewCardProps>): ReactNode => {
  const {forLabel} = useMemberLabels(data.member);
  const {dosage} = review.draft;
  return (
    <Card style={Boolean(children) && styles.withRows}>
      <MedicineLabel
        medicine={{name: normalizeText(values.name), color: values.color}}
        form={dosage.form}
        strength={dosage.strength}
        detail={forLabel}
      />
      <View>
        <ScheduleReadBack regimen={dosage} mealRelation={values.mealRelation} />
        <DividedList>{children}</DividedList>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({withRows: {paddingBottom: spacing.tiny}});
