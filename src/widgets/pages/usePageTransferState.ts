import {useTranslation} from 'react-i18next';
import {
  selectPageStatus,
  selectTransferFailure,
  selectTransferFraction,
  type PageStatus,
} from '../../features/pages/pageStatus';
import {transferRetried} from '../../features/pages/pageTransfersSlice';
import type {RecordPage} from '../../shared/api/types';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';

type PageTransferState = {
  status: PageStatus;
  statusText: string;
  /** Defined during a transfer. */
  fraction: number | undefined;
  /** Defined after a failed transfer. */
  failureText: string | undefined;
  retryTransfer: () => void;
};

export const usePageTransferState = (page: RecordPage): PageTransferState => {
  const {t} = useTranslation('pages');
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPageStatus(state, page));
  const fraction = useAppSelector(state =>
    selectTransferFraction(state, page.id),
  );
  const failure = useAppSelector(state =>
    selectTransferFailure(state, page.id),
  );

  const describeFailure = () => {
    if (status === 'uploadFailed' && failure) {
      return t(`failures.${failure}`);
    }
    return status === 'downloadFailed' ? t('failures.download') : undefined;
  };

  return {
    status,
    statusText: t(`status.${status}`, {
      percent: Math.round((fraction ?? 0) * 100),
    }),
    fraction,
    failureText: describeFailure(),
    retryTransfer: () => dispatch(transferRetried(page.id)),
  };
};
