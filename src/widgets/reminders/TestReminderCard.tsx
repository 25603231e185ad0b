import BellRing from 'lucide-react-native/icons/bell-ring';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  scheduleTestReminder,
  TEST_DELAY_SECONDS,
} from '../../features/reminders/messageNotifications';
import {useServices} from '../../shared/services/Services';
import {useAppDispatch} from '../../shared/store/hooks';
import {Button, Card, Text, useToast} from '../../shared/ui';

export const TestReminderCard = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const showToast = useToast();
  const seconds = TEST_DELAY_SECONDS;

  const sendTestReminder = async () => {
    try {
      await dispatch(scheduleTestReminder());
      showToast({tone: 'success', message: t('check.testSent', {seconds})});
    } catch (error) {
      crashReporter.reportError(error);
      showToast({tone: 'danger', message: t('check.testFailed')});
    }
  };

  return (
    <Card>
      <Text role="heading" variant="sectionTitle">
        {t('check.testTitle')}
      </Text>
      <Text color="textSecondary">{t('check.testMessage', {seconds})}</Text>
      <Button
        icon={BellRing}
        label={t('check.testAction')}
        onPress={sendTestReminder}
      />
    </Card>
  );
};
