import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {listConflictOptions} from '../../features/medicineChanges/scheduleConflicts';
import type {Medicine} from '../../shared/api/types';
import {selectNow} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {Banner, Button} from '../../shared/ui';

type ScheduleConflictBannerProps = {data: MemberData; medicines?: Medicine[]};

/** One banner for each medicine that two phones changed concurrently. */
export const ScheduleConflictBanner = ({
  data,
  medicines = Object.values(data.medicines),
}: ScheduleConflictBannerProps): ReactNode => {
  const {t} = useTranslation('medicines');
  const navigation = useNavigation();
  const now = useAppSelector(selectNow);
  return medicines
    .filter(({id}) => listConflictOptions(data, id, now).length > 0)
    .map(({id, name}) => (
      <Banner
        key={id}
        tone="warning"
        icon={TriangleAlert}
        title={t('conflict.bannerTitle', {name})}
        message={t('conflict.bannerMessage')}
      >
        <Button
          variant="inverse"
          size="compact"
          label={t('conflict.bannerAction')}
          accessibilityLabel={`${t('conflict.bannerAction')}: ${name}`}
          onPress={() =>
            navigation.navigate('ScheduleConflict', {
              memberId: data.member.id,
              medicineId: id,
            })
          }
        />
      </Banner>
    ));
};
