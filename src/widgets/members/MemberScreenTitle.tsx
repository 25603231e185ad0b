import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Member} from '../../shared/api/types';
import {spacing} from '../../shared/theme';
import {Row, Text} from '../../shared/ui';
import {MemberSwitcher} from './MemberSwitcher';

type MemberScreenTitleProps = PropsWithChildren<{
  title: string;
  member: Member;
}>;

/** The title of a list that follows the selected member. Its child is the main action. */
export const MemberScreenTitle = ({
  title,
  member,
  children,
}: MemberScreenTitleProps): ReactNode => (
  <Row wraps justify="space-between" style={styles.row}>
    <View style={styles.title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <MemberSwitcher member={member} />
    </View>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: {paddingTop: spacing.gap, paddingLeft: spacing.tiny},
  title: {maxWidth: '100%'},
});
