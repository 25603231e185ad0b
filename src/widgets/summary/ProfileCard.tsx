import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ProfileField} from '../../features/summary/doctorSummary';
import type {IconColorName} from '../../shared/theme';
import {
  Button,
  DetailRow,
  IconTile,
  layoutStyles,
  ListCard,
  Row,
  type IconComponent,
} from '../../shared/ui';

const FIELD_ICONS: Record<
  ProfileField['name'],
  {icon: IconComponent; color: IconColorName}
> = {
  birthYear: {icon: Calendar, color: 'sky'},
  allergies: {icon: TriangleAlert, color: 'rose'},
  conditions: {icon: HeartPulse, color: 'violet'},
  emergencyContact: {icon: Phone, color: 'mint'},
};

type ProfileCardProps = {memberId: string; fields: ProfileField[]};

export const ProfileCard = ({
  memberId,
  fields,
}: ProfileCardProps): ReactNode => {
  const {t} = useTranslation('summary');
  const navigation = useNavigation();
  return (
    <ListCard>
      {fields.map(({name, label, value}) => (
        <Row key={name}>
          <IconTile {...FIELD_ICONS[name]} size={48} />
          <View style={layoutStyles.fill}>
            <DetailRow label={label} value={value} />
          </View>
        </Row>
      ))}
      <Button
        variant="text"
        icon={Pencil}
        label={t('profile.edit')}
        onPress={() => navigation.navigate('MemberForm', {memberId})}
      />
    </ListCard>
  );
};
