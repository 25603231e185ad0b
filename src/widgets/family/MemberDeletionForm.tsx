import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberDeleted} from '../../features/entities/entitiesSlice';
import {isSameName} from '../../features/family/isSameName';
import {selectHasPendingUpload} from '../../features/pages/transferQueue';
import type {Member} from '../../shared/api/types';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Banner,
  Button,
  Card,
  FieldError,
  Screen,
  ScreenTitle,
  TextField,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import {useMemberLabels} from '../members/useMemberLabels';

type MemberDeletionFormProps = {member: Member; onDeleted: () => void};

export const MemberDeletionForm = ({
  member,
  onDeleted,
}: MemberDeletionFormProps): ReactNode => {
  const {t} = useTranslation('family');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {isOwn, label, labelInSentence} = useMemberLabels(member);
  const {id: memberId, name, link} = member;
  // The patient's copy would keep the page's row without its file.
  const isBlocked = useAppSelector(
    state =>
      Boolean(link?.isLinkedUserPatient) &&
      selectHasPendingUpload(state, memberId),
  );
  const isConfirmed = isSameName(typedName, name);

  const deleteMember = () => {
    setIsSubmitted(true);
    if (isConfirmed) {
      runSave(async () => {
        await dispatch(commitAction(memberDeleted({memberId})));
        showToast({
          tone: 'success',
          message: t('deletion.done', {name: label}),
        });
        onDeleted();
      });
    }
  };

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('deletion.title', {name: labelInSentence})} />
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('deletion.warningTitle')}
        message={
          isOwn
            ? t('deletion.ownListMessage')
            : t('deletion.warningMessage', {name: label})
        }
      />
      {link && (
        <Banner
          tone="accent"
          icon={Unlink}
          title={t('deletion.linkedTitle', {name: link.linkedUserName})}
          message={t(
            link.isLinkedUserPatient
              ? 'deletion.patientMessage'
              : 'deletion.caregiverMessage',
          )}
        />
      )}
      {isBlocked ? (
        <FieldError message={t('error.pendingUpload')} />
      ) : (
        <Card>
          <TextField
            autoCorrect={false}
            label={t('deletion.label', {name})}
            error={
              isSubmitted && !isConfirmed ? t('deletion.mismatch') : undefined
            }
            value={typedName}
            onChangeText={setTypedName}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t('deletion.confirm')}
            onPress={deleteMember}
          />
        </Card>
      )}
    </Screen>
  );
};
