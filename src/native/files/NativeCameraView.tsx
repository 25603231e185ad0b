import {useEffect, useImperativeHandle, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../shared/services/fileServices';
import {convertToFileUri} from './filePaths';

export const NativeCameraView = ({
  ref,
  isActive,
  isTorchOn,
  onStatusChange,
}: CameraViewProps): ReactNode => {
  const {hasPermission, requestPermission} = useCameraPermission();
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg', quality: 0.8});
  const [hasStarted, setHasStarted] = useState(false);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return convertToFileUri(filePath);
    },
  }));

  // After a permanent denial the request resolves to false without a prompt.
  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        isGranted => {
          if (!isGranted) {
            onStatusChange({state: 'denied'});
          }
        },
        () => onStatusChange({state: 'unavailable'}),
      );
    }
  }, [hasPermission, onStatusChange, requestPermission]);

  useEffect(() => {
    if (hasPermission) {
      onStatusChange(
        hasStarted ? {state: 'ready', hasTorch} : {state: 'starting'},
      );
    }
  }, [hasPermission, hasStarted, hasTorch, onStatusChange]);

  // A later error, such as a torch that is too hot, leaves the camera usable.
  const handleError = () => {
    if (!hasStarted) {
      onStatusChange({state: 'unavailable'});
    }
  };

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    hasPermission && (
      <Camera
        style={StyleSheet.absoluteFill}
        device="back"
        outputs={[photoOutput]}
        isActive={isActive}
        // Setting a mode rejects before the session runs and on a camera without a torch.
        torchMode={hasStarted && hasTorch ? torchMode : undefined}
        // The motion sensors cannot tell the orientation of a phone held flat over a page.
        orientationSource="interface"
        resizeMode="contain"
        enableNativeTapToFocusGesture
        onStarted={() => setHasStarted(true)}
        onError={handleError}
      />
    )
  );
};
