import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memberDeleted} from '../../features/entities/entitiesSlice';
import {selectMemberData} from '../../features/entities/selectors';
import {isSameName} from '../../features/family/isSameName';
import type {ScreenProps} from '../../shared/navigation/routes';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Banner,
  Button,
  Card,
  Screen,
  ScreenTitle,
  TextField,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';

export const MemberDeletionScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberDeletion'>): ReactNode => {
  const {t} = useTranslation('family');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const member = useAppSelector(
    state => selectMemberData(state, route.params.memberId)?.member,
  );
  if (!member) {
    return <RemovedItemScreen />;
  }
  const {id: memberId, name, link} = member;
  const isConfirmed = isSameName(typedName, name);

  const deleteMember = () => {
    setIsSubmitted(true);
    if (isConfirmed) {
      runSave(async () => {
        await dispatch(commitAction(memberDeleted({memberId})));
        showToast({tone: 'success', message: t('deletion.done', {name})});
        navigation.popTo('Family');
      });
    }
  };

  return (
    <Screen header={<BackBar />}>
      <ScreenTitle title={t('deletion.title', {name})} />
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('deletion.warningTitle')}
        message={t('deletion.warningMessage', {name})}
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
    </Screen>
  );
};
