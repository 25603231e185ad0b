import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '../../shared/ui';

type LinkLabelProps = {label: string};

/** Shows where the control around it leads. */
export const LinkLabel = ({label}: LinkLabelProps): ReactNode => (
  <Row style={styles.row}>
    <Text variant="bodyStrong" color="accentText" style={styles.label}>
      {label}
    </Text>
    <Icon icon={ChevronRight} color="accentText" size={24} />
  </Row>
);

const styles = StyleSheet.create({row: {gap: 0}, label: {flexShrink: 1}});
