import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectReminderProblem} from '../../features/reminders/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionBanner} from '../../shared/ui';
import {MissingPermissionBanner} from './MissingPermissionBanner';

const APP_PROBLEMS = {
  setupIncomplete: {icon: BellRing, routeName: 'ReminderSetup'},
  scheduleFailed: {icon: TriangleAlert, routeName: 'ReminderCheck'},
} as const;

/** Renders nothing while every planned reminder can ring. */
export const NotificationsBanner = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const navigation = useNavigation();
  const problem = useAppSelector(selectReminderProblem);
  if (problem !== 'setupIncomplete' && problem !== 'scheduleFailed') {
    return problem && <MissingPermissionBanner name={problem} />;
  }
  const {icon, routeName} = APP_PROBLEMS[problem];
  return (
    <ActionBanner
      tone="warning"
      icon={icon}
      title={t(`banner.${problem}.title`)}
      message={t(`banner.${problem}.message`)}
      actionLabel={t(`banner.${problem}.action`)}
      onAction={() => navigation.navigate(routeName)}
    />
  );
};
