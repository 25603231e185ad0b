import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberNotificationsChanged} from '../../features/members/memberSettingsSlice';
import {selectAreNotificationsEnabled} from '../../features/members/selectors';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {SwitchRow, useSaveAction} from '../../shared/ui';

type MemberNotificationsRowProps = {memberId: string; title: string};

/** The "Ring on this phone" switch of one member. */
export const MemberNotificationsRow = ({
  memberId,
  title,
}: MemberNotificationsRowProps): ReactNode => {
  const {t} = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  const isOn = useAppSelector(state =>
    selectAreNotificationsEnabled(state, memberId),
  );
  return (
    <SwitchRow
      title={title}
      subtitle={t(isOn ? 'check.memberOn' : 'check.memberOff')}
      isOn={isOn}
      onChange={isEnabled =>
        runSave(() =>
          dispatch(
            commitAction(memberNotificationsChanged({memberId, isEnabled})),
          ),
        )
      }
    />
  );
};
