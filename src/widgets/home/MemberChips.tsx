import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMembers} from '../../features/members/selectors';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, Row} from '../../shared/ui';
import {MemberChip} from './MemberChip';

type MemberChipsProps = {selectedMemberId: string};

export const MemberChips = ({
  selectedMemberId,
}: MemberChipsProps): ReactNode => {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const members = useAppSelector(selectMembers);
  return (
    <Row wraps>
      {members.map(member => (
        <MemberChip
          key={member.id}
          member={member}
          isSelected={member.id === selectedMemberId}
        />
      ))}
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
