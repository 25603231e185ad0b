import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsSessionExpired} from '../../features/account/accountSlice';
import type {RecordPage} from '../../shared/api/types';
import {useAppSelector} from '../../shared/store/hooks';
import {Button, EmptyState, ProgressBar} from '../../shared/ui';
import {DarkScreenMessage} from './DarkScreen';
import {usePageTransferState} from './usePageTransferState';

type MissingPageMessageProps = {page: RecordPage};

/** Explains why a page's file is not on this phone. */
export const MissingPageMessage = ({
  page,
}: MissingPageMessageProps): ReactNode => {
  const {t} = useTranslation('pages');
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const {status, statusText, fraction, failureText, retryTransfer} =
    usePageTransferState(page);
  const isWaiting =
    status === 'downloadPending' || status === 'remoteUploadPending';
  return (
    <DarkScreenMessage>
      <EmptyState
        icon={CloudDownload}
        color="sky"
        title={t('viewer.missingTitle')}
        message={
          isWaiting ? t(`viewer.${status}`) : (failureText ?? statusText)
        }
      >
        {fraction !== undefined && <ProgressBar fraction={fraction} />}
        {isSessionExpired && (
          <Button
            label={t('viewer.signIn')}
            onPress={() => navigation.navigate('SignInAgain')}
          />
        )}
        {failureText !== undefined && !isSessionExpired && (
          <Button label={t('failures.retry')} onPress={retryTransfer} />
        )}
      </EmptyState>
    </DarkScreenMessage>
  );
};
