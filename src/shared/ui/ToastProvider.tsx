import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, spacing} from '../theme';
import {useRequiredContext} from '../useRequiredContext';
import {Icon} from './Icon';
import {layoutStyles} from './layoutStyles';
import {Text} from './Text';

type Toast = {message: string; tone: 'success' | 'danger'};

type ShowToast = (toast: Toast) => void;

const TOAST_DURATIONS_MS = {success: 4000, danger: 10_000};

const ToastContext = createContext<ShowToast | null>(null);

export const useToast = (): ShowToast =>
  useRequiredContext(ToastContext, 'ToastContext');

export const ToastProvider = ({children}: PropsWithChildren): ReactNode => {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      TOAST_DURATIONS_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(200)}
          style={[
            styles.toast,
            {
              top: insets.top + spacing.small,
              backgroundColor: colors[toast.tone],
            },
          ]}
        >
          <Icon
            icon={toast.tone === 'success' ? CircleCheck : CircleAlert}
            color="textOnGradient"
          />
          <Text
            role="alert"
            variant="bodyStrong"
            color="textOnGradient"
            style={layoutStyles.fill}
          >
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.field,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
});
