import type {Member} from '../../shared/api/types';
import {i18n} from '../../shared/i18n';
import type {RootState} from '../../shared/store/types';
import {selectUserId} from '../account/accountSlice';
import {isOwnMember} from './memberIdentity';
import {selectMembers} from './selectors';

const MAX_FULL_NAME_LENGTH = 18;
// Whole words of at least six characters in total, so that a title such as "Mrs" is never alone.
const LEADING_WORDS_PATTERN = /^.{5}\s*\S+/;

const shortenName = (name: string): string =>
  name.length > MAX_FULL_NAME_LENGTH
    ? (LEADING_WORDS_PATTERN.exec(name)?.[0] ?? name)
    : name;

/** The name for a chip or a button: "Me", "My other list", or a long name's unambiguous start. */
export const selectMemberLabel = (state: RootState, member: Member): string => {
  const members = selectMembers(state);
  if (isOwnMember(member, selectUserId(state))) {
    const index = members.findIndex(({id}) => id === member.id);
    return index > 0
      ? i18n.t('member.otherOwnList', {count: index})
      : i18n.t('member.me');
  }
  const shortName = shortenName(member.name);
  const isAmbiguous = members.some(
    ({id, name}) => id !== member.id && name.startsWith(shortName),
  );
  return isAmbiguous ? member.name : shortName;
};
