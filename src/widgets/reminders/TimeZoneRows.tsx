import {useNavigation} from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {listMembersInOtherZones} from '../../features/reminders/timeZoneChange';
import {useAppSelector} from '../../shared/store/hooks';
import {getTimeZoneCity} from '../../shared/time';
import {ListCard, ListRow, SectionTitle} from '../../shared/ui';

/** Reopens the time-zone question. Renders nothing while every member is in the phone's zone. */
export const TimeZoneRows = (): ReactNode => {
  const {t} = useTranslation('reminders');
  const navigation = useNavigation();
  const members = useAppSelector(listMembersInOtherZones, shallowEqual);
  return (
    members.length > 0 && (
      <>
        <SectionTitle title={t('check.timeZone')} />
        <ListCard>
          {members.map(({id, name, timeZone}) => (
            <ListRow
              key={id}
              icon={Globe}
              iconColor="sky"
              title={name}
              subtitle={t('check.followsZone', {
                city: getTimeZoneCity(timeZone),
              })}
              onPress={() =>
                navigation.navigate('TimeZoneChoice', {memberId: id})
              }
            />
          ))}
        </ListCard>
      </>
    )
  );
};
