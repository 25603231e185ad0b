import {useNavigation} from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {listRecordPages} from '../../features/records/recordQueries';
import {ListCard, ListRow} from '../../shared/ui';
import {PageList} from '../pages/PageList';

type RecordPagesProps = {data: MemberData; recordId: string};

export const RecordPages = ({data, recordId}: RecordPagesProps): ReactNode => {
  const {t} = useTranslation('records');
  const navigation = useNavigation();
  const pages = listRecordPages(data, recordId);
  const params = {memberId: data.member.id, recordId};
  return pages.length > 0 ? (
    <PageList
      pages={pages}
      onOpenPage={pageIndex =>
        navigation.navigate('PageViewer', {...params, pageIndex})
      }
    />
  ) : (
    <ListCard>
      <ListRow
        icon={FilePlus}
        iconColor="amber"
        title={t('detail.addPages')}
        subtitle={t('detail.noPages')}
        onPress={() => navigation.navigate('RecordForm', params)}
      />
    </ListCard>
  );
};
