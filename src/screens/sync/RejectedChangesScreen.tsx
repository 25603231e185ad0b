import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  retryRejectedChange,
  selectRejectedChanges,
  type RejectedChange,
} from '../../features/sync/rejectedChanges';
import type {ScreenProps} from '../../shared/navigation/routes';
import {useAppDispatch, useAppSelector} from '../../shared/store/hooks';
import {
  BackBar,
  Button,
  EmptyState,
  Screen,
  ScreenTitle,
  useSaveAction,
  useToast,
} from '../../shared/ui';
import {RejectedChangeCard} from '../../widgets/sync/RejectedChangeCard';

type Retry = {key: string; displayedChanges: RejectedChange[]};

export const RejectedChangesScreen = ({
  navigation,
}: ScreenProps<'RejectedChanges'>): ReactNode => {
  const {t} = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {runSave} = useSaveAction();
  const rejectedChanges = useAppSelector(selectRejectedChanges);
  // A change is not marked as rejected while it is resent, but its card stays until the result.
  const [retry, setRetry] = useState<Retry | null>(null);
  const changes = retry?.displayedChanges ?? rejectedChanges;

  const retryChange = async (change: RejectedChange) => {
    setRetry({key: change.key, displayedChanges: changes});
    try {
      const outcome = await dispatch(retryRejectedChange(change));
      showToast({
        tone: outcome === 'rejected' ? 'danger' : 'success',
        message: t(`rejected.retryOutcome.${outcome}`),
      });
    } finally {
      setRetry(null);
    }
  };

  return (
    <Screen header={<BackBar />}>
      {changes.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          color="mint"
          title={t('rejected.emptyTitle')}
          message={t('rejected.emptyMessage')}
        >
          <Button
            label={t('common:actions.done')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <ScreenTitle
          title={t('rejected.title')}
          subtitle={t('rejected.subtitle')}
        />
      )}
      {changes.map(change => (
        <RejectedChangeCard
          key={change.key}
          change={change}
          isRetrying={retry?.key === change.key}
          isDisabled={retry !== null}
          onRetry={() => runSave(() => retryChange(change))}
        />
      ))}
    </Screen>
  );
};
