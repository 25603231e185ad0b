import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../shared/theme';
import {Button, Card, DividedList, SectionTitle, Text} from '../../shared/ui';

type RecordSectionProps = {
  title: string;
  emptyMessage: string;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode[];
};

/** A titled list of rows that belong to a record, with a button that adds one. */
export const RecordSection = ({
  title,
  emptyMessage,
  addLabel,
  onAdd,
  children,
}: RecordSectionProps): ReactNode => (
  <>
    <SectionTitle title={title} />
    <Card style={children.length > 0 && styles.filledCard}>
      {children.length > 0 ? (
        <DividedList>{children}</DividedList>
      ) : (
        <Text color="textSecondary">{emptyMessage}</Text>
      )}
      <Button
        variant="secondary"
        size="compact"
        icon={Plus}
        label={addLabel}
        onPress={onAdd}
      />
    </Card>
  </>
);

const styles = StyleSheet.create({
  filledCard: {gap: spacing.tiny, paddingTop: spacing.small},
});
