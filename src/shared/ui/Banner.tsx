import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, tones, type Tone} from '../theme';
import {Card} from './Card';
import {Icon, type IconComponent} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {Text} from './Text';

export type BannerProps = PropsWithChildren<{
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
}>;

/** Its children are its actions, usually compact `inverse` buttons. */
export const Banner = ({
  tone,
  icon,
  title,
  message,
  children,
}: BannerProps): ReactNode => {
  const {foreground, background} = tones[tone];
  return (
    <Card aria-live="polite" style={{backgroundColor: colors[background]}}>
      <Row style={styles.titleRow}>
        <Icon icon={icon} color={foreground} size={28} />
        <Text variant="itemTitle" color={foreground} style={layoutStyles.fill}>
          {title}
        </Text>
      </Row>
      {message ? <Text color={foreground}>{message}</Text> : null}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({titleRow: {alignItems: 'flex-start'}});
