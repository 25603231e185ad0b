import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {NotificationRequest} from '../../shared/services/ReminderScheduler';
import {colors, radii, shadows, spacing} from '../../shared/theme';
import {AppLogo, layoutStyles, Row, Text} from '../../shared/ui';

type NotificationPreviewProps = Pick<
  NotificationRequest,
  'title' | 'body' | 'actions'
>;

/** A picture of a notification. Its buttons are not controls. */
export const NotificationPreview = ({
  title,
  body,
  actions,
}: NotificationPreviewProps): ReactNode => {
  const {t} = useTranslation('reminders');
  return (
    <View style={styles.notification}>
      <Row style={styles.header}>
        <AppLogo size={48} />
        <Text variant="bodyStrong" style={layoutStyles.fill}>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{body}</Text>
      <Row wraps style={styles.actions}>
        {actions.map(action => (
          <Text key={action} variant="bodyStrong" color="accentText">
            {t(`action.${action}`)}
          </Text>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  notification: {
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  // The logo has a white margin of its own.
  header: {gap: 2, marginLeft: -9},
  actions: {columnGap: spacing.card, paddingTop: spacing.tiny},
});
