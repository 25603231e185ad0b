import {useRef, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {
  CameraHandle,
  CameraStatus,
  PickedFile,
} from '../../shared/services/fileServices';
import {useServices} from '../../shared/services/Services';

export type PageCameraState = {
  cameraRef: Ref<CameraHandle>;
  status: CameraStatus;
  setStatus: (status: CameraStatus) => void;
  isTorchOn: boolean;
  toggleTorch: () => void;
  hasCaptureFailed: boolean;
  /** Resolves to an empty list when the capture fails. */
  capturePhoto: () => Promise<PickedFile[]>;
};

export const usePageCamera = (): PageCameraState => {
  const {t} = useTranslation('pages');
  const {crashReporter} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);

  const capturePhoto = async () => {
    setHasCaptureFailed(false);
    try {
      const temporaryUri = await cameraRef.current?.capturePhoto();
      return temporaryUri ? [{name: null, temporaryUri}] : [];
    } catch (error) {
      crashReporter.reportError(error);
      setHasCaptureFailed(true);
      AccessibilityInfo.announceForAccessibility(t('camera.captureFailed'));
      return [];
    }
  };

  return {
    cameraRef,
    status,
    setStatus,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    hasCaptureFailed,
    capturePhoto,
  };
};
