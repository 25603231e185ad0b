import {useEffect} from 'react';
import {View} from 'react-native';
import type {CameraViewProps} from '../../src/shared/services/fileServices';
import type {PdfError, PdfViewProps} from '../../src/shared/services/PdfView';
import {JPEG_BYTES} from '../factories/fileContents';
import {FakeFilePicker} from './FakeFilePicker';
import {FakeFileSharer} from './FakeFileSharer';
import {FakePageFileStorage} from './FakePageFileStorage';
import {FakePageTransfer} from './FakePageTransfer';
import {useFakeCamera, type FakeCamera} from './useFakeCamera';

export const createFakeFileServices = () => {
  const pageFileStorage = new FakePageFileStorage();
  const camera: FakeCamera = {
    state: 'ready',
    capturePhoto: async () => pageFileStorage.createTemporaryFile(JPEG_BYTES),
  };
  /** What opening any PDF gives. */
  const pdfResult: {pageCount: number; error: PdfError | null} = {
    pageCount: 1,
    error: null,
  };

  const CameraView = (props: CameraViewProps) => {
    useFakeCamera(camera, props);
    return <View testID={props.isTorchOn ? 'camera-torch-on' : 'camera'} />;
  };

  const PdfView = ({zoom, onLoad, onError}: PdfViewProps) => {
    useEffect(() => {
      if (pdfResult.error) {
        onError(pdfResult.error);
      } else {
        onLoad(pdfResult.pageCount);
      }
    }, [onLoad, onError]);
    return <View testID={`pdf-zoom-${zoom}`} />;
  };

  return {
    camera,
    CameraView,
    pdfResult,
    PdfView,
    filePicker: new FakeFilePicker(pageFileStorage),
    fileSharer: new FakeFileSharer(pageFileStorage),
    pageFileStorage,
    pageTransfer: new FakePageTransfer(pageFileStorage),
  };
};
