import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, tones, useFontStyle, type Tone} from '../../shared/theme';
import {
  Icon,
  layoutStyles,
  Row,
  Text,
  type IconComponent,
} from '../../shared/ui';

type StatusLineProps = {label: string; icon: IconComponent; tone: Tone};

export const StatusLine = ({label, icon, tone}: StatusLineProps): ReactNode => {
  const {lineHeight} = useFontStyle('bodyStrong');
  const {foreground} = tones[tone];
  return (
    <Row style={styles.row}>
      <View style={[styles.icon, {height: lineHeight}]}>
        <Icon icon={icon} color={foreground} size={22} />
      </View>
      <Text variant="bodyStrong" color={foreground} style={layoutStyles.fill}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', gap: spacing.small},
  icon: {justifyContent: 'center'},
});
