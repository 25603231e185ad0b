import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, layoutStyles, Row, Text} from '../../shared/ui';

type CaptureReviewActionsProps = {
  isFull: boolean;
  onRetake: () => void;
  onAddPage: () => void;
  onDone: () => void;
};

export const CaptureReviewActions = ({
  isFull,
  onRetake,
  onAddPage,
  onDone,
}: CaptureReviewActionsProps): ReactNode => {
  const {t} = useTranslation(['pages', 'common']);
  return (
    <>
      <Text color="textOnGradient" align="center">
        {t(isFull ? 'editor.full' : 'camera.reviewHint')}
      </Text>
      <Row wraps>
        <Button
          variant="outline"
          size="compact"
          label={t('camera.retake')}
          onPress={onRetake}
          style={layoutStyles.grow}
        />
        {!isFull && (
          <Button
            variant="outline"
            size="compact"
            label={t('camera.addPage')}
            onPress={onAddPage}
            style={layoutStyles.grow}
          />
        )}
      </Row>
      <Button
        variant="inverse"
        icon={Check}
        label={t('common:actions.done')}
        onPress={onDone}
      />
    </>
  );
};
