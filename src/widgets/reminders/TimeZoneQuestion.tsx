import {useNavigation} from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectUserId} from '../../features/account/accountSlice';
import {isOwnMember} from '../../features/members/memberIdentity';
import {selectMemberWithTimeZoneQuestion} from '../../features/reminders/timeZoneChange';
import {selectDeviceTimeZone} from '../../shared/store/deviceSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {getTimeZoneCity} from '../../shared/time';
import {ActionBanner} from '../../shared/ui';

/** Renders nothing unless the phone has changed zone. Asks about one member at a time. */
export const TimeZoneQuestion = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const navigation = useNavigation();
  const member = useAppSelector(selectMemberWithTimeZoneQuestion);
  const userId = useAppSelector(selectUserId);
  const deviceTimeZone = useAppSelector(selectDeviceTimeZone);
  if (!member) {
    return null;
  }
  const city = getTimeZoneCity(member.timeZone);
  return (
    <ActionBanner
      tone="accent"
      icon={Plane}
      title={t('timeZone.title', {city: getTimeZoneCity(deviceTimeZone)})}
      message={
        isOwnMember(member, userId)
          ? t('timeZone.ownQuestion', {city})
          : t('timeZone.memberQuestion', {city, name: member.name})
      }
      actionLabel={t('timeZone.choose')}
      onAction={() =>
        navigation.navigate('TimeZoneChoice', {memberId: member.id})
      }
    />
  );
};
