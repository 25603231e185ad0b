import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMembers} from '../../features/members/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenTitle,
} from '../../shared/ui';
import {LinkRequestBanners} from '../../widgets/family/LinkRequestBanners';
import {MemberCard} from '../../widgets/family/MemberCard';

export const FamilyScreen = ({
  navigation,
}: ScreenProps<'Family'>): ReactNode => {
  const {t} = useTranslation('family');
  const members = useAppSelector(selectMembers);
  return (
    <Screen
      header={<BackBar />}
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('MemberForm', {})}
        />
      }
    >
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      <LinkRequestBanners />
      {members.map(member => (
        <MemberCard key={member.id} member={member} />
      ))}
      <ListCard>
        <ListRow
          icon={KeyRound}
          iconColor="amber"
          title={t('join.action')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
      </ListCard>
      {members.length === 1 && (
        <EmptyState
          icon={HeartHandshake}
          color="rose"
          title={t('alone.title')}
          message={t('alone.message')}
        />
      )}
    </Screen>
  );
};
