import Share from 'lucide-react-native/icons/share-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, Screen} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {ShareSummaryButton} from '../../widgets/summary/ShareSummaryButton';
import {SummaryContent} from '../../widgets/summary/SummaryContent';

export const DoctorSummaryScreen = ({
  route,
}: ScreenProps<'DoctorSummary'>): ReactNode => {
  const {t} = useTranslation('summary');
  const data = useAppSelector(state =>
    selectMemberData(state, route.params.memberId),
  );
  return data ? (
    <Screen
      header={<BackBar />}
      footer={
        <ShareSummaryButton
          data={data}
          format="pdf"
          icon={Share}
          label={t('share.pdf')}
        />
      }
    >
      <SummaryContent data={data} />
    </Screen>
  ) : (
    <RemovedItemScreen />
  );
};
