import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {memberSelected} from '../../features/members/memberSettingsSlice';
import {selectMembers} from '../../features/members/selectors';
import type {Member} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {spacing} from '../../shared/theme';
import {
  DividedList,
  Icon,
  RadioRow,
  Sheet,
  Text,
  Touchable,
  useSaveAction,
} from '../../shared/ui';
import {useMemberLabels} from './useMemberLabels';

type MemberOptionProps = {
  member: Member;
  isSelected: boolean;
  onPress: () => void;
};

const MemberOption = ({member, ...rowProps}: MemberOptionProps): ReactNode => (
  <RadioRow title={useMemberLabels(member).label} {...rowProps} />
);

type MemberSwitcherProps = {member: Member};

/** Renders nothing when the account has one member. */
export const MemberSwitcher = ({member}: MemberSwitcherProps): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectMembers);
  const {forLabel} = useMemberLabels(member);
  const {runSave} = useSaveAction();
  const [isOpen, setIsOpen] = useState(false);

  const selectMember = (memberId: string) => {
    setIsOpen(false);
    runSave(() => dispatch(commitAction(memberSelected(memberId))));
  };

  if (!forLabel) {
    return null;
  }
  return (
    <>
      <Touchable
        label={`${forLabel}. ${t('member.choose')}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="bodyStrong" color="accentText" style={styles.label}>
          {forLabel}
        </Text>
        <Icon icon={ChevronDown} color="accentText" size={24} />
      </Touchable>
      <Sheet
        title={t('member.choose')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <DividedList>
          {members.map(option => (
            <MemberOption
              key={option.id}
              member={option}
              isSelected={option.id === member.id}
              onPress={() => selectMember(option.id)}
            />
          ))}
        </DividedList>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // The negative margin keeps the label close to the title without shrinking the target.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.tiny,
    paddingVertical: spacing.gap,
    marginVertical: -spacing.gap,
  },
  label: {flexShrink: 1},
});
