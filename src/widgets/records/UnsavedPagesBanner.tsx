import {useNavigation} from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {MemberData} from '../../features/entities/memberData';
import {selectStoredDraftPages} from '../../features/pages/pageDraftsSlice';
import {useAppSelector} from '../../shared/store/hooks';
import {ActionBanner} from '../../shared/ui';

type UnsavedPagesBannerProps = {data: MemberData};

/** Reopens the member's oldest form that ended with its pages neither saved nor discarded. */
export const UnsavedPagesBanner = ({
  data,
}: UnsavedPagesBannerProps): ReactNode => {
  const {t} = useTranslation('records');
  const navigation = useNavigation();
  const entries = useAppSelector(selectStoredDraftPages);
  const form = entries.find(entry => entry.memberId === data.member.id);
  if (!form) {
    return null;
  }
  const {draftId, memberId, source} = form;
  const count = entries.filter(entry => entry.draftId === draftId).length;

  const reopenForm = () => {
    if (source === 'scan') {
      navigation.navigate('Scan', {memberId, draftId});
    } else {
      // The pages start a new record if theirs has been deleted.
      const recordId = form.recordId && data.records[form.recordId]?.id;
      navigation.navigate('RecordForm', {memberId, recordId, draftId});
    }
  };

  return (
    <ActionBanner
      tone="warning"
      icon={FileClock}
      title={t('unsaved.title', {count})}
      message={t('unsaved.message')}
      actionLabel={t('unsaved.action')}
      onAction={reopenForm}
    />
  );
};
