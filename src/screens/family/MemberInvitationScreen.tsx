import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import {
  cancelInvitation,
  createFamilyCode,
} from '../../features/family/linking';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  FieldError,
  Screen,
  ScreenTitle,
} from '../../shared/ui';
import {FamilyCodeCards} from '../../widgets/family/FamilyCodeCards';
import {useLinkMutation, useLinkRequests} from '../../widgets/family/linkHooks';
import {LinkRequestBanners} from '../../widgets/family/LinkRequestBanners';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const MemberInvitationScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberInvitation'>): ReactNode => {
  const {t} = useTranslation('family');
  const {memberId} = route.params;
  const member = useAppSelector(
    state => selectMemberData(state, memberId)?.member,
  );
  const invitation = useLinkRequests().invitations.find(
    entry => entry.memberId === memberId,
  );
  // The server keeps only a hash, so the code is known only from this response.
  const creation = useLinkMutation(createFamilyCode);
  const {reset: clearCode} = creation;
  const cancellation = useLinkMutation(cancelInvitation, clearCode);
  const isClaimed = Boolean(invitation?.claimant);
  const isLinked = member?.linkStatus === 'linked';

  useEffect(() => {
    if (isLinked) {
      navigation.goBack();
    } else if (isClaimed) {
      clearCode();
    }
  }, [clearCode, isClaimed, isLinked, navigation]);

  if (!member) {
    return <RemovedItemScreen />;
  }
  return (
    <Screen
      header={<BackBar />}
      footer={
        !isClaimed &&
        !creation.data && (
          <>
            <FieldError message={creation.errorMessage} />
            <Button
              icon={KeyRound}
              label={t('invitation.create')}
              isLoading={creation.isPending}
              onPress={() => creation.mutate(memberId)}
            />
          </>
        )
      }
    >
      <ScreenTitle overline={member.name} title={t('invitation.title')} />
      <LinkRequestBanners />
      {creation.data ? (
        <FamilyCodeCards code={creation.data.code} />
      ) : (
        <EmptyState
          icon={Link}
          color="sky"
          title={t('invitation.explanationTitle')}
          message={t('invitation.explanation')}
        />
      )}
      <FieldError message={cancellation.errorMessage} />
      {invitation && !isClaimed && (
        <Button
          variant="neutral"
          size="compact"
          label={t('invitation.cancel')}
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(invitation.id)}
        />
      )}
    </Screen>
  );
};
