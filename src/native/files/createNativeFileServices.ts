import type {FileServices} from '../../shared/services/fileServices';
import {NativePdfView} from '../pdf/NativePdfView';
import {NativeCameraView} from './NativeCameraView';
import {nativeFilePicker} from './nativeFilePicker';
import {nativeFileSharer} from './nativeFileSharer';
import {nativePageFileStorage} from './nativePageFileStorage';
import {nativePageTransfer} from './nativePageTransfer';

export const createNativeFileServices = (): FileServices => ({
  CameraView: NativeCameraView,
  PdfView: NativePdfView,
  filePicker: nativeFilePicker,
  fileSharer: nativeFileSharer,
  pageFileStorage: nativePageFileStorage,
  pageTransfer: nativePageTransfer,
});
