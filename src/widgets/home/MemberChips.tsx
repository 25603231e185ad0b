import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {selectUserId} from '../../features/account/accountSlice';
import {isOwnMember} from '../../features/members/memberIdentity';
import {memberSelected} from '../../features/members/memberSettingsSlice';
import {selectMembers} from '../../features/members/selectors';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {colors, radii, spacing} from '../../shared/theme';
import {Button, Row, Text, Touchable, useSaveAction} from '../../shared/ui';

type MemberChipsProps = {selectedMemberId: string};

export const MemberChips = ({
  selectedMemberId,
}: MemberChipsProps): ReactNode => {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectMembers);
  const userId = useAppSelector(selectUserId);
  const {runSave} = useSaveAction();

  return (
    <Row wraps>
      {members.map(member => {
        const isSelected = member.id === selectedMemberId;
        const label = isOwnMember(member, userId)
          ? t('common:member.me')
          : member.name;
        return (
          <Touchable
            key={member.id}
            label={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() =>
              runSave(() => dispatch(commitAction(memberSelected(member.id))))
            }
            style={[styles.chip, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textOnGradient'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
      <Button
        variant="translucent"
        size="compact"
        icon={Users}
        label={t('family')}
        onPress={() => navigation.navigate('Family')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceOnGradient,
  },
  selected: {backgroundColor: colors.surface},
});
