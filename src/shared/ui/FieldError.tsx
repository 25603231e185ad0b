import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {Text} from './Text';

type FieldErrorProps = {message?: string};

export const FieldError = ({message}: FieldErrorProps): ReactNode => {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Row style={styles.row}>
      <Icon icon={CircleAlert} color="danger" />
      <Text
        role="alert"
        variant="bodyStrong"
        color="danger"
        style={layoutStyles.fill}
      >
        {message}
      </Text>
    </Row>
  ) : null;
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', gap: spacing.small},
});
