import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {
  isActiveMedicine,
  isPastMedicine,
} from '../../features/doses/medicineState';
import {findLinkPeer} from '../../features/family/memberLink';
import {
  pauseMedicines,
  stopMedicine,
} from '../../features/medicineChanges/changeMedicineMode';
import {deleteMedicine} from '../../features/medicines/deleteMedicine';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import type {AppThunk} from '../../shared/store/types';
import {
  Button,
  ListCard,
  ListRow,
  useConfirmation,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import type {MedicineProps} from './useMedicine';

/** Pause, Stop and Delete, each with a confirmation. */
export const MedicineActions = ({data, overview}: MedicineProps): ReactNode => {
  const {t} = useTranslation(['medicines', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const peer = findLinkPeer(data.member, useAppSelector(selectUserId));
  const memberId = data.member.id;
  const {id, name} = overview.medicine;

  const saveChange = (change: AppThunk, message: string) =>
    runSave(async () => {
      await dispatch(change);
      showToast({tone: 'success', message});
    });

  const confirmPause = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('pause.title', {name}),
      message: t('pause.message'),
      confirmLabel: t('pause.confirm'),
    });
    if (isConfirmed) {
      await saveChange(pauseMedicines(memberId, [id]), t('pause.done', {name}));
    }
  };

  const confirmStop = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('stop.title', {name}),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
    });
    if (isConfirmed) {
      await saveChange(stopMedicine(memberId, id), t('stop.done', {name}));
    }
  };

  const confirmDelete = async () => {
    const currentMedicineNotes = [
      peer && t('delete.peerNotTold', {name: peer.name}),
      t('delete.stopInstead'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', {name}),
      message: compact([
        t('delete.message'),
        ...(isPastMedicine(overview) ? [] : currentMedicineNotes),
      ]).join(' '),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaving first keeps "This is no longer here" out of the closing transition.
      navigation.goBack();
      await saveChange(deleteMedicine(memberId, id), t('delete.done', {name}));
    }
  };

  return (
    <>
      {!isPastMedicine(overview) && (
        <ListCard>
          {isActiveMedicine(overview) && (
            <ListRow
              icon={CirclePause}
              iconColor="amber"
              title={t('actions.pause')}
              subtitle={t('actions.pauseHint')}
              onPress={confirmPause}
            />
          )}
          <ListRow
            icon={CircleStop}
            iconColor="violet"
            title={t('actions.stop')}
            subtitle={t('actions.stopHint')}
            onPress={confirmStop}
          />
        </ListCard>
      )}
      <Button
        variant="danger"
        size="compact"
        icon={Trash}
        label={t('actions.delete')}
        onPress={confirmDelete}
      />
    </>
  );
};
