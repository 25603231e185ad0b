import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileDown from 'lucide-react-native/icons/file-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {colors} from '../../shared/theme';
import {
  Button,
  EmptyState,
  layoutStyles,
  ProgressBar,
  Row,
  Text,
} from '../../shared/ui';
import type {ExportState} from './useDataExport';

// The archive is streamed without a length, so progress is by step.
const STEP_FRACTIONS = {sending: 1 / 3, downloading: 2 / 3};

type ExportStatusCardProps = {
  state: ExportState;
  onExport: () => void;
  onClose: () => void;
};

export const ExportStatusCard = ({
  state,
  onExport,
  onClose,
}: ExportStatusCardProps): ReactNode => {
  const {t} = useTranslation(['summary', 'common']);
  switch (state.status) {
    case 'idle':
      return null;
    case 'sending':
    case 'downloading':
      return (
        <EmptyState
          icon={FileDown}
          color="sky"
          title={t('export.progressTitle')}
          message={t('export.progressMessage')}
        >
          <ProgressBar fraction={STEP_FRACTIONS[state.status]} />
          <Row aria-live="polite">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Text variant="bodyStrong" style={layoutStyles.fill}>
              {t(`export.${state.status}`)}
            </Text>
          </Row>
        </EmptyState>
      );
    case 'incomplete':
      return (
        <EmptyState
          icon={CloudAlert}
          color="amber"
          title={t('export.incompleteTitle')}
          message={t('export.incompleteMessage')}
        >
          <Button label={t('export.exportIncomplete')} onPress={onExport} />
          <Button
            variant="secondary"
            label={t('common:actions.notNow')}
            onPress={onClose}
          />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          color="rose"
          title={t('export.failedTitle')}
          message={state.message}
        >
          <Button label={t('common:actions.retry')} onPress={onExport} />
        </EmptyState>
      );
    case 'done':
      return (
        <EmptyState
          icon={CircleCheck}
          color="mint"
          title={t('export.doneTitle')}
          message={t('export.doneMessage')}
        >
          <Button
            variant="secondary"
            label={t('export.again')}
            onPress={onClose}
          />
        </EmptyState>
      );
  }
};
