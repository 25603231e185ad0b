import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  findAsNeededVersion,
  findLastTakenAnswer,
} from '../../features/doses/asNeededDoses';
import type {MemberData} from '../../features/entities/memberData';
import {formatDose} from '../../features/medicines/formatDose';
import type {Medicine} from '../../shared/api/types';
import {convertToLocalTime} from '../../shared/time';
import {Button, layoutStyles, Text} from '../../shared/ui';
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
  const {now, describeTime} = useMemberTime(member);
  const lastAnswer = useMemo(
    () => findLastTakenAnswer(data, medicine.id),
    [data, medicine.id],
  );

  if (!findAsNeededVersion(data, medicine.id, now)) {
    return null;
  }
  return (
    <View style={layoutStyles.stack}>
      <Text color="textSecondary">
        {lastAnswer?.takenAt
          ? t('asNeeded.lastTaken', {
              when: describeTime(
                convertToLocalTime(lastAnswer.takenAt, member.timeZone),
              ),
              amount: formatDose(lastAnswer.doseQty, lastAnswer.doseUnit),
            })
          : t('asNeeded.neverTaken')}
      </Text>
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
