import {lowerFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {isOwnMember} from '../../features/members/memberIdentity';
import {selectMemberLabel} from '../../features/members/memberLabel';
import {selectHasSeveralMembers} from '../../features/members/selectors';
import type {Member} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';

type MemberLabels = {
  isOwn: boolean;
  /** "Dad" or "Me". */
  label: string;
  /** "Dad" or "me". */
  labelInSentence: string;
  /** "For Dad" or "For me". Undefined when the account has one member. */
  forLabel: string | undefined;
  /** "Save for Dad", or "Save" when the account has one member. */
  saveLabel: string;
};

export const useMemberLabels = (member: Member): MemberLabels => {
  const {t} = useTranslation();
  const isOwn = isOwnMember(member, useAppSelector(selectUserId));
  const hasSeveralMembers = useAppSelector(selectHasSeveralMembers);
  const label = useAppSelector(state => selectMemberLabel(state, member));
  const name = isOwn ? lowerFirst(label) : label;
  return {
    isOwn,
    label,
    labelInSentence: name,
    forLabel: hasSeveralMembers ? t('member.for', {name}) : undefined,
    saveLabel: hasSeveralMembers
      ? t('actions.saveFor', {name})
      : t('actions.save'),
  };
};
