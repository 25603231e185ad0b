import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import {memberSelected} from '../../features/members/memberSettingsSlice';
import type {ScreenProps} from '../../shared/navigation/routes';
import {commitAction} from '../../shared/store/commitAction';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {getTimeZoneCity} from '../../shared/time';
import {
  BackBar,
  Button,
  Card,
  DetailRow,
  ListCard,
  ListRow,
  Screen,
  SectionTitle,
  useSaveAction,
} from '../../shared/ui';
import {DeleteMemberButton} from '../../widgets/family/DeleteMemberButton';
import {MemberLabel} from '../../widgets/family/MemberLabel';
import {PeerDeliveryBanner} from '../../widgets/family/PeerDeliveryBanner';
import {SharingCard} from '../../widgets/family/SharingCard';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {MemberNotificationsRow} from '../../widgets/reminders/MemberNotificationsRow';

const OPTIONAL_FIELD_NAMES = [
  'birthYear',
  'allergies',
  'conditions',
  'emergencyContact',
] as const;

export const MemberDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactNode => {
  const {t} = useTranslation(['family', 'common']);
  const dispatch = useAppDispatch();
  const {runSave} = useSaveAction();
  const {memberId} = route.params;
  const member = useAppSelector(
    state => selectMemberData(state, memberId)?.member,
  );
  if (!member) {
    return <RemovedItemScreen />;
  }

  const showMedicines = () =>
    runSave(async () => {
      await dispatch(commitAction(memberSelected(memberId)));
      navigation.popTo('Tabs', {screen: 'Medicines'});
    });

  return (
    <Screen
      header={
        <BackBar>
          <Button
            variant="secondary"
            size="compact"
            icon={Pencil}
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate('MemberForm', {memberId})}
          />
        </BackBar>
      }
    >
      <Card>
        <MemberLabel member={member} />
      </Card>
      <ListCard>
        <MemberNotificationsRow memberId={memberId} title={t('detail.ring')} />
        <ListRow title={t('detail.medicines')} onPress={showMedicines} />
      </ListCard>

      <SectionTitle title={t('detail.sharing')} />
      <SharingCard member={member} />
      <PeerDeliveryBanner member={member} />

      <SectionTitle title={t('detail.details')} />
      <ListCard>
        {OPTIONAL_FIELD_NAMES.map(name => (
          <DetailRow
            key={name}
            label={t(`fields.${name}`)}
            value={String(member[name] ?? t('notEntered'))}
          />
        ))}
        <DetailRow
          label={t('fields.timeZone')}
          value={getTimeZoneCity(member.timeZone)}
        />
      </ListCard>
      <DeleteMemberButton member={member} />
    </Screen>
  );
};
