import Check from 'lucide-react-native/icons/check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layoutStyles, Row, Text} from '../../shared/ui';
import {CaptionedButton} from './CaptionedButton';
import {ShutterButton} from './ShutterButton';
import type {PageCameraState} from './usePageCamera';
import type {PageDraft} from './usePageDraft';

type CaptureControlsProps = {
  camera: PageCameraState;
  draft: PageDraft;
  onAttachFile: () => void;
  onDone: () => void;
};

export const CaptureControls = ({
  camera: {status, isTorchOn, hasCaptureFailed, toggleTorch, capturePhoto},
  draft,
  onAttachFile,
  onDone,
}: CaptureControlsProps): ReactNode => {
  const {t} = useTranslation(['pages', 'common']);
  return (
    <>
      <Text color="textOnGradient" align="center">
        {t(hasCaptureFailed ? 'camera.captureFailed' : 'camera.hint')}
      </Text>
      <Row>
        {status.state === 'ready' && status.hasTorch ? (
          <CaptionedButton
            icon={Flashlight}
            label={t('camera.torch')}
            isChecked={isTorchOn}
            onPress={toggleTorch}
          />
        ) : (
          <View style={layoutStyles.fill} />
        )}
        <ShutterButton
          isBusy={status.state !== 'ready' || draft.isImporting}
          onPress={() => draft.addFiles(capturePhoto)}
        />
        {draft.pages.length > 0 ? (
          <CaptionedButton
            icon={Check}
            label={t('common:actions.done')}
            onPress={onDone}
          />
        ) : (
          <CaptionedButton
            icon={Paperclip}
            label={t('camera.file')}
            accessibilityLabel={t('sources.documents')}
            onPress={onAttachFile}
          />
        )}
      </Row>
    </>
  );
};
