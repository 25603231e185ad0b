import type {FileServices} from '../../src/shared/services/fileServices';
import type {FakeNetworkMonitor} from '../../test/fakes/FakeNetworkMonitor';
import type {FakeCamera} from '../../test/fakes/useFakeCamera';
import {browserFilePicker} from '../files/browserFilePicker';
import {browserPageFileStorage} from '../files/browserPageFileStorage';
import {createBrowserFileSharer} from '../files/createBrowserFileSharer';
import {createBrowserPageTransfer} from '../files/createBrowserPageTransfer';
import {
  simulatedCamera,
  SimulatedCameraView,
} from '../files/SimulatedCameraView';
import {BrowserPdfView} from '../pdf/BrowserPdfView';

export const createBrowserFileServices = (
  networkMonitor: FakeNetworkMonitor,
): FileServices & {camera: FakeCamera} => {
  const pageTransfer = createBrowserPageTransfer(networkMonitor);
  return {
    camera: simulatedCamera,
    CameraView: SimulatedCameraView,
    PdfView: BrowserPdfView,
    filePicker: browserFilePicker,
    fileSharer: createBrowserFileSharer(pageTransfer),
    pageFileStorage: browserPageFileStorage,
    pageTransfer,
  };
};
