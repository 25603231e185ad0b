import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {ListCard, ListRow} from '../../shared/ui';

type FirstRecordButtonProps = {data: MemberData};

export const FirstRecordButton = ({
  data,
}: FirstRecordButtonProps): ReactNode => {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  return (
    Object.keys(data.records).length === 0 && (
      <ListCard>
        <ListRow
          icon={FilePlus}
          iconColor="amber"
          title={t('firstRecord')}
          onPress={() =>
            navigation.navigate('RecordForm', {memberId: data.member.id})
          }
        />
      </ListCard>
    )
  );
};
