import {range} from 'es-toolkit';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Keyboard,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {STEP_COUNT} from '../../features/medicineForm/formPages';
import {colors, radii, spacing} from '../../shared/theme';
import {
  BackBar,
  layoutStyles,
  Screen,
  ScreenTitle,
  Text,
} from '../../shared/ui';

type FormLayoutProps = PropsWithChildren<{
  /** Null in an edit, whose pages have no order. */
  stepNumber: number | null;
  title: string;
  overline?: string;
  footer: ReactNode;
  onBack: () => void;
}>;

export const ScrollToFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

/** The frame of one page of the form. */
export const FormLayout = ({
  stepNumber,
  title,
  overline,
  footer,
  onBack,
  children,
}: FormLayoutProps): ReactNode => {
  const {t} = useTranslation('medicineForm');
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((field: View | null) => {
    Keyboard.dismiss();
    if (contentRef.current) {
      field?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({y: top - spacing.card}),
      );
    }
  }, []);

  // Pages share one route, so a screen reader does not announce a new one by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const header = (
    <>
      <BackBar onBack={onBack}>
        <Text color="textSecondary">
          {stepNumber === null
            ? t('editing')
            : t('step', {stepNumber, stepCount: STEP_COUNT})}
        </Text>
      </BackBar>
      {stepNumber !== null && (
        <View aria-hidden style={styles.progress}>
          {range(STEP_COUNT).map(index => (
            <View
              key={index}
              style={[styles.segment, index < stepNumber && styles.reached]}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <Animated.View entering={FadeIn.duration(200)}>
        <View ref={contentRef} collapsable={false} style={layoutStyles.stack}>
          <ScreenTitle title={title} overline={overline} />
          <ScrollToFieldContext value={scrollToField}>
            {children}
          </ScrollToFieldContext>
        </View>
      </Animated.View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.gap,
  },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.trackStrong,
  },
  reached: {backgroundColor: colors.accent},
});
