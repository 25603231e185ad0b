import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../shared/theme';
import {Icon, layoutStyles, Row, Text} from '../../shared/ui';

type WarningNoteProps = {message: string};

export const WarningNote = ({message}: WarningNoteProps): ReactNode => (
  <Row style={styles.note}>
    <Icon icon={TriangleAlert} color="warning" />
    <Text color="warning" style={layoutStyles.fill}>
      {message}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  note: {
    alignItems: 'flex-start',
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.warningSurface,
  },
});
