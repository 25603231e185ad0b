import Printer from 'lucide-react-native/icons/printer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectMemberData} from '../../features/entities/selectors';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppSelector} from '../../shared/store/hooks';
import {BackBar, EmptyState, Screen, Text} from '../../shared/ui';
import {RemovedItemScreen} from '../../widgets/members/RemovedItemScreen';
import {ShareSummaryButton} from '../../widgets/summary/ShareSummaryButton';

export const UnprintableTextScreen = ({
  route,
}: ScreenProps<'UnprintableText'>): ReactNode => {
  const {t} = useTranslation('summary');
  const {memberId, words} = route.params;
  const data = useAppSelector(state => selectMemberData(state, memberId));
  if (!data) {
    return <RemovedItemScreen />;
  }
  return (
    <Screen header={<BackBar />}>
      <EmptyState
        icon={Printer}
        color="amber"
        title={t('unprintable.title')}
        message={t('unprintable.message')}
      >
        <Text variant="itemTitle" align="center">
          {words.join(' ')}
        </Text>
        <ShareSummaryButton
          data={data}
          format="text"
          label={t('unprintable.shareText')}
        />
        <ShareSummaryButton
          data={data}
          format="substitutedPdf"
          variant="secondary"
          label={t('unprintable.sharePdf')}
        />
      </EmptyState>
    </Screen>
  );
};
