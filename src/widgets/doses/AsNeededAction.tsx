import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findAsNeededVersion} from '../../features/doses/asNeededDoses';
import type {MemberData} from '../../features/entities/memberData';
import type {Medicine} from '../../shared/api/types';
import {Button, layoutStyles} from '../../shared/ui';
import {LastTakenText} from './LastTakenText';
import {useMemberTime} from './useMemberTime';

type AsNeededActionProps = {data: MemberData; medicine: Medicine};

/** Renders nothing unless the medicine is now taken as needed. */
export const AsNeededAction = ({
  data,
  medicine,
}: AsNeededActionProps): ReactNode => {
  const {t} = useTranslation('doses');
  const navigation = useNavigation();
  const {member} = data;
  const {now} = useMemberTime(member);

  if (!findAsNeededVersion(data, medicine.id, now)) {
    return null;
  }
  return (
    <View style={layoutStyles.stack}>
      <LastTakenText data={data} medicineId={medicine.id} />
      <Button
        variant="secondary"
        size="compact"
        icon={Plus}
        label={t('asNeeded.action')}
        accessibilityLabel={`${t('asNeeded.action')}: ${medicine.name}`}
        onPress={() =>
          navigation.navigate('AsNeededDose', {
            memberId: member.id,
            medicineId: medicine.id,
          })
        }
      />
    </View>
  );
};
