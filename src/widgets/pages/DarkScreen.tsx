import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../shared/theme';
import {Button, layoutStyles, LightStatusBar, Row, Text} from '../../shared/ui';

type DarkScreenProps = PropsWithChildren<{
  title: string;
  footer: ReactNode;
  onClose: () => void;
}>;

/** The full-screen frame of the camera and the page viewer. */
export const DarkScreen = ({
  title,
  footer,
  onClose,
  children,
}: DarkScreenProps): ReactNode => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top, paddingBottom: bottom}]}>
      <LightStatusBar />
      <Row style={styles.header}>
        <Button
          variant="inverseText"
          size="compact"
          icon={X}
          label={t('actions.close')}
          onPress={onClose}
        />
        <Text
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          color="textOnGradient"
          align="right"
          style={layoutStyles.fill}
        >
          {title}
        </Text>
      </Row>
      <View style={styles.content}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
};

/** Covers the content of a `DarkScreen` with centred cards that scroll when they overflow. */
export const DarkScreenMessage = ({children}: PropsWithChildren): ReactNode => (
  <ScrollView
    style={StyleSheet.absoluteFill}
    contentContainerStyle={styles.message}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.viewerBackground},
  header: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny},
  content: {flex: 1, overflow: 'hidden'},
  footer: {gap: spacing.gap, padding: spacing.gutter},
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
  },
});
