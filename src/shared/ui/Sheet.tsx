import {addListener, createAction, removeListener} from '@reduxjs/toolkit';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppDispatch} from '../store/hooks';
import {colors, radii, spacing} from '../theme';
import {Button} from './Button';
import {DoubleTapGuard} from './DoubleTapGuard';
import {Text} from './Text';

/** Closes any open sheet, which would otherwise stay above a screen that opens. */
export const sheetsDismissed = createAction('ui/sheetsDismissed');

type SheetProps = PropsWithChildren<{
  title: string;
  isOpen: boolean;
  onClose: () => void;
  closeLabel?: string;
}>;

/**
 * A panel at the bottom of the screen that needs no gesture. iOS presents one modal at a time, so
 * do not open a picker or a confirmation from a sheet.
 */
export const Sheet = ({
  title,
  isOpen,
  onClose,
  closeLabel,
  children,
}: SheetProps): ReactNode => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const listener = {actionCreator: sheetsDismissed, effect: onClose};
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, onClose]);

  return (
    isOpen && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        aria-label={title}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, {paddingTop: insets.top + spacing.gap}]}
        >
          <DoubleTapGuard
            style={[styles.panel, {paddingBottom: insets.bottom}]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
              <Button
                variant="neutral"
                label={closeLabel ?? t('actions.cancel')}
                onPress={onClose}
              />
            </ScrollView>
          </DoubleTapGuard>
        </KeyboardAvoidingView>
      </Modal>
    )
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {
    gap: spacing.gap,
    padding: spacing.card,
    paddingTop: spacing.section,
  },
});
