import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Slot} from '../../features/doses/slots';
import type {Member} from '../../shared/api/types';
import {spacing} from '../../shared/theme';
import {buildLocalDateTime} from '../../shared/time';
import {SectionTitle} from '../../shared/ui';
import {SlotRow} from './SlotRow';
import {useMemberTime} from './useMemberTime';

type SlotListProps = {
  member: Member;
  slots: Slot[];
  header: ReactNode;
  emptyState: ReactElement;
  footer?: ReactElement;
};

/** Slots under day headings. */
export const SlotList = ({
  member,
  slots,
  header,
  emptyState,
  footer,
}: SlotListProps): ReactNode => {
  const {describeDate} = useMemberTime(member);
  return (
    <FlashList
      data={slots}
      keyExtractor={buildLocalDateTime}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.item}>{emptyState}</View>}
      ListFooterComponent={footer && <View style={styles.item}>{footer}</View>}
      renderItem={({item: slot, index}) => (
        <View style={styles.item}>
          {slot.localDate !== slots[index - 1]?.localDate && (
            <SectionTitle title={describeDate(slot.localDate)} />
          )}
          <SlotRow member={member} slot={slot} />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.card},
  header: {gap: spacing.gap},
  item: {gap: spacing.small, paddingTop: spacing.gap},
});
