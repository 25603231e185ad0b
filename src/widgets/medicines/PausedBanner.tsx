import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isActiveMedicine,
  listMedicineStates,
} from '../../features/doses/medicineState';
import type {MemberData} from '../../features/entities/memberData';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionBanner} from '../../shared/ui';

type PausedBannerProps = {data: MemberData};

export const PausedBanner = ({data}: PausedBannerProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  const states = listMedicineStates(data, useAppSelector(selectNow));
  const pausedStates = states.filter(({status}) => status === 'paused');
  const [firstPaused] = pausedStates;
  if (!firstPaused) {
    return null;
  }
  const count = pausedStates.length;
  return (
    <ActionBanner
      tone="warning"
      icon={CirclePause}
      title={
        count > 1 && !states.some(isActiveMedicine)
          ? t('pausedBanner.all')
          : t('pausedBanner.some', {count, name: firstPaused.medicine.name})
      }
      message={t('pausedBanner.message', {count})}
      actionLabel={t('pausedBanner.action')}
      onAction={() =>
        navigation.navigate('ResumeMedicines', {memberId: data.member.id})
      }
    />
  );
};
