import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberSelected} from '../../features/members/memberSettingsSlice';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch} from '../../shared/store/hooks';
import {Button, EmptyState, useSaveAction} from '../../shared/ui';

type RemovedSlotCardProps = {memberId: string};

/** For a notification that outlived its doses. */
export const RemovedSlotCard = ({
  memberId,
}: RemovedSlotCardProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();

  const showToday = async () => {
    await dispatch(commitAction(memberSelected(memberId)));
    navigation.navigate(
      'Tabs',
      {screen: 'Reminders', params: {tab: 'today'}},
      {pop: true},
    );
  };

  return (
    <EmptyState
      icon={CalendarX}
      color="violet"
      title={t('dose.removedTitle')}
      message={t('dose.removedMessage')}
    >
      <Button label={t('dose.seeToday')} onPress={() => runSave(showToday)} />
    </EmptyState>
  );
};
