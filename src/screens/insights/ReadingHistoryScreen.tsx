import {FlashList} from '@shopify/flash-list';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectMemberData} from '../../features/entities/selectors';
import {listReadingSeries} from '../../features/insights/readingSeries';
import {formatReading} from '../../features/records/readingValue';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector, useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  BackBar,
  Card,
  layoutStyles,
  ListCard,
  ListRow,
  Screen,
} from '../../shared/ui';
import {ReadingChart} from '../../widgets/insights/ReadingChart';
import {TitleForMember} from '../../widgets/medicines/TitleForMember';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const ReadingHistoryScreen = ({
  navigation,
  route,
}: ScreenProps<'ReadingHistory'>): ReactNode => {
  const {t} = useTranslation('insights');
  const {formatDate} = useDateTimeFormatter();
  const {memberId, seriesKey, recordId} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  const series =
    data &&
    listReadingSeries(data, recordId).find(({key}) => key === seriesKey);
  if (!data || !series) {
    return <RemovedItemScreen />;
  }
  return (
    <Screen header={<BackBar />} isScrollable={false}>
      <FlashList
        data={[...series.readings].reverse()}
        keyExtractor={reading => reading.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={layoutStyles.stack}>
            <TitleForMember
              member={data.member}
              title={series.latest.label}
              subtitle={t('readings.count', {count: series.readings.length})}
            />
            {series.readings.length > 1 && (
              <Card>
                <ReadingChart series={series} />
              </Card>
            )}
          </View>
        }
        renderItem={({item: reading}) => (
          <View style={styles.item}>
            <ListCard>
              <ListRow
                title={formatReading(reading)}
                subtitle={compact([
                  data.records[reading.recordId]?.title,
                  formatDate(reading.takenOn, 'shortWithYear'),
                ]).join('\n')}
                onPress={() =>
                  navigation.navigate('RecordDetail', {
                    memberId,
                    recordId: reading.recordId,
                  })
                }
              />
            </ListCard>
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.card},
  item: {paddingTop: spacing.gap},
});
