import {useEffect, useImperativeHandle} from 'react';
import type {
  CameraHandle,
  CameraStatus,
  CameraViewProps,
} from '../../src/shared/services/fileServices';

/** A change of `state` applies the next time that the camera opens. */
export type FakeCamera = CameraHandle & {state: CameraStatus['state']};

export const useFakeCamera = (
  camera: FakeCamera,
  {ref, onStatusChange}: CameraViewProps,
) => {
  useImperativeHandle(ref, () => camera);
  useEffect(() => {
    const {state} = camera;
    onStatusChange(state === 'ready' ? {state, hasTorch: true} : {state});
  }, [camera, onStatusChange]);
};
