import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSelectedMemberData} from '../../features/members/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import {Screen} from '../../shared/ui';
import {MemberScreenTitle} from '../../widgets/members/MemberScreenTitle';

export const RemindersScreen = (): ReactNode => {
  const {t} = useTranslation();
  const data = useAppSelector(selectSelectedMemberData);
  return (
    <Screen>
      {data && (
        <MemberScreenTitle title={t('tabs.Reminders')} member={data.member} />
      )}
    </Screen>
  );
};
