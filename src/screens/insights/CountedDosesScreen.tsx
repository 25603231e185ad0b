import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {BackBar, Screen, Skeleton} from '../../shared/ui';
import {CountedDoseList} from '../../widgets/insights/CountedDoseList';
import {DeferredContent} from '../../widgets/insights/DeferredContent';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const CountedDosesScreen = ({
  route,
}: ScreenProps<'CountedDoses'>): ReactNode => {
  const {memberId, startDate, medicineIds} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  return data ? (
    <Screen header={<BackBar />} isScrollable={false}>
      <DeferredContent
        fallback={
          <View style={styles.skeleton}>
            <Skeleton />
          </View>
        }
      >
        <CountedDoseList
          data={data}
          startDate={startDate}
          medicineIds={medicineIds}
        />
      </DeferredContent>
    </Screen>
  ) : (
    <RemovedItemScreen />
  );
};

const styles = StyleSheet.create({
  skeleton: {paddingHorizontal: spacing.gutter},
});
