import Hourglass from 'lucide-react-native/icons/hourglass';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import {
  approveClaim,
  declineClaim,
  withdrawClaim,
} from '../../features/family/linking';
import type {Schemas} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Banner, Button, FieldError, useToast} from '../../shared/ui';
import {useLinkMutation, useLinkRequests} from './linkHooks';

type ApprovalBannerProps = {
  invitation: Schemas['MemberInvitation'];
  claimant: Schemas['Claimant'];
};

const ApprovalBanner = ({
  invitation,
  claimant,
}: ApprovalBannerProps): ReactNode => {
  const {t} = useTranslation('family');
  const showToast = useToast();
  const memberName = useAppSelector(
    state => selectMemberData(state, invitation.memberId)?.member.name,
  );
  const names = {claimant: claimant.name, member: memberName};
  const approval = useLinkMutation(approveClaim, () =>
    showToast({tone: 'success', message: t('approval.done', names)}),
  );
  const refusal = useLinkMutation(declineClaim);

  return (
    <Banner
      tone="accent"
      icon={UserCheck}
      title={t('approval.title', names)}
      message={t(
        claimant.isPatient
          ? 'approval.patientMessage'
          : 'approval.caregiverMessage',
        names,
      )}
    >
      <FieldError message={approval.errorMessage ?? refusal.errorMessage} />
      <Button
        label={t('approval.approve', names)}
        isLoading={approval.isPending}
        onPress={() => approval.mutate(invitation.id)}
      />
      <Button
        variant="inverse"
        size="compact"
        label={t('approval.decline')}
        isLoading={refusal.isPending}
        onPress={() => refusal.mutate(invitation.id)}
      />
    </Banner>
  );
};

const CLAIM_STYLES = {
  pending: {tone: 'accent', icon: Hourglass},
  declined: {tone: 'warning', icon: UserX},
} as const;

type ClaimBannerProps = {claim: Schemas['InvitationClaim']};

const ClaimBanner = ({
  claim: {invitationId, ownerName: name, status},
}: ClaimBannerProps): ReactNode => {
  const {t} = useTranslation('family');
  const withdrawal = useLinkMutation(withdrawClaim);
  return (
    <Banner
      {...CLAIM_STYLES[status]}
      title={t(`claim.${status}.title`, {name})}
      message={t(`claim.${status}.message`, {name})}
    >
      <FieldError message={withdrawal.errorMessage} />
      <Button
        variant="inverse"
        size="compact"
        label={t(`claim.${status}.action`)}
        isLoading={withdrawal.isPending}
        onPress={() => withdrawal.mutate(invitationId)}
      />
    </Banner>
  );
};

/** Claims that wait for the user's approval, and the user's own. Usually renders nothing. */
export const LinkRequestBanners = (): ReactNode => {
  const {invitations, claims} = useLinkRequests();
  return (
    <>
      {invitations.map(
        invitation =>
          invitation.claimant && (
            <ApprovalBanner
              key={invitation.id}
              invitation={invitation}
              claimant={invitation.claimant}
            />
          ),
      )}
      {claims.map(claim => (
        <ClaimBanner key={claim.invitationId} claim={claim} />
      ))}
    </>
  );
};
