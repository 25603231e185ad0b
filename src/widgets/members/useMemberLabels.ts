import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {isOwnMember} from '../../features/members/memberIdentity';
import {selectHasSeveralMembers} from '../../features/members/selectors';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';

type MemberLabels = {
  isOwn: boolean;
  /** "For Dad" or "For me". Undefined when the account has one member. */
  forLabel: string | undefined;
  /** "Save for Dad", or "Save" when the account has one member. */
  saveLabel: string;
};

export const useMemberLabels = (member: Member): MemberLabels => {
  const {t} = useTranslation();
  const isOwn = isOwnMember(member, useAppSelector(selectUserId));
  const name = isOwn ? t('member.meInSentence') : member.name;
  return useAppSelector(selectHasSeveralMembers)
    ? {
        isOwn,
        forLabel: t('member.for', {name}),
        saveLabel: t('actions.saveFor', {name}),
      }
    : {isOwn, forLabel: undefined, saveLabel: t('actions.save')};
};
