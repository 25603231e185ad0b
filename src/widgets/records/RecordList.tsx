import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MemberData} from '../../features/entities/memberData';
import {
  groupRecordsByMonth,
  type RecordListItem,
} from '../../features/records/groupRecordsByMonth';
import {listRecords} from '../../features/records/recordQueries';
import {searchRecords} from '../../features/records/searchRecords';
import type {RecordType} from '../../shared/api/types';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {Button, EmptyState, layoutStyles, SectionTitle} from '../../shared/ui';
import {RecordRow} from './RecordRow';
import {RecordSearchField} from './RecordSearchField';
import {RecordTypeFilter} from './RecordTypeFilter';

type RecordListProps = {
  data: MemberData;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  type: RecordType | null;
  onTypeChange: (type: RecordType | null) => void;
};

export const RecordList = ({
  data,
  header,
  type,
  onTypeChange,
}: RecordListProps): ReactNode => {
  const {t} = useTranslation('records');
  const {formatDate} = useDateTimeFormatter();
  const [query, setQuery] = useState('');
  const records = listRecords(data);
  const items = useMemo(
    () => groupRecordsByMonth(searchRecords(records, {query, type})),
    [records, query, type],
  );

  const clearFilters = () => {
    setQuery('');
    onTypeChange(null);
  };

  const renderItem = ({item}: {item: RecordListItem}) =>
    item.kind === 'month' ? (
      <View style={styles.month}>
        <SectionTitle title={formatDate(item.firstDate, 'month')} />
      </View>
    ) : (
      <RecordRow
        data={data}
        record={item.record}
        isFirst={item.isFirstInMonth}
        isLast={item.isLastInMonth}
      />
    );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // Keeping a row in place while the results change would scroll the search field away.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layoutStyles.stack}>
          {header}
          <RecordSearchField value={query} onChange={setQuery} />
          <RecordTypeFilter
            records={records}
            value={type}
            onChange={onTypeChange}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState
            icon={SearchX}
            color="violet"
            title={t('list.noResultsTitle')}
            message={t(
              query ? 'list.noResultsMessage' : 'list.noResultsOfType',
            )}
          >
            <Button
              variant="secondary"
              label={t('list.showAll')}
              onPress={clearFilters}
            />
          </EmptyState>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.card},
  month: {paddingVertical: spacing.gap},
  empty: {paddingTop: spacing.gap},
});
