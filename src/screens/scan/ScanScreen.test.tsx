import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getMemberData} from '../../../test/createTestStore';
import {PDF_BYTES, PNG_BYTES} from '../../../test/factories/fileContents';
import {pressControl, renderApp} from '../../../test/renderApp';
import {navigationRef} from '../../app/navigation/RootStack';
import {listRecords} from '../../features/records/recordQueries';
import type {CameraStatus} from '../../shared/services/fileServices';

const openScan = async (cameraState: CameraStatus['state'] = 'ready') => {
  const {store, services} = await renderApp();
  services.camera.state = cameraState;
  await pressControl(/^Scan prescription/);
  const listMimeTypes = () =>
    Object.values(getMemberData(store).recordPages).map(page => page.mimeType);
  return {store, services, listMimeTypes};
};

test('acceptance check 2: scanning two pages saves a prescription and opens the medicine form', async () => {
  const {store, listMimeTypes} = await openScan();
  await pressControl('Take the photo');
  await pressControl('Add page');
  await pressControl('Take the photo');

  await pressControl('Done');

  const records = listRecords(getMemberData(store));
  expect(records).toMatchObject([
    {
      title: 'Prescription, 1\u00A0Feb 2027',
      type: 'prescription',
      source: 'scan',
    },
  ]);
  expect(listMimeTypes()).toEqual(['image/jpeg', 'image/jpeg']);
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'MedicineForm',
    params: {recordId: records[0]?.id},
  });
});

test('acceptance check 11: a denied camera gives an explanation and opens the settings', async () => {
  await openScan('denied');

  await pressControl('Open settings');

  expect(screen.getByText('Allow the camera to scan')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each(['denied', 'unavailable'] as const)(
  'saves an attached file when the camera is %s',
  async cameraState => {
    const {services, listMimeTypes} = await openScan(cameraState);
    services.filePicker.selection = [{name: 'scan.pdf', bytes: PDF_BYTES}];

    await pressControl('Attach a file');
    await pressControl('Done');

    expect(listMimeTypes()).toEqual(['application/pdf']);
  },
);

test('saves a photo from the library when the camera is denied', async () => {
  const {services, listMimeTypes} = await openScan('denied');
  services.filePicker.selection = [{name: 'photo.png', bytes: PNG_BYTES}];

  await pressControl('Choose photos');
  await pressControl('Done');

  expect(listMimeTypes()).toEqual(['image/png']);
});

test('Retake replaces the last photo', async () => {
  const {services, listMimeTypes} = await openScan();
  await pressControl('Take the photo');
  services.camera.capturePhoto = async () =>
    services.pageFileStorage.createTemporaryFile(PNG_BYTES);

  await pressControl('Retake');
  await pressControl('Take the photo');
  await pressControl('Done');

  expect(listMimeTypes()).toEqual(['image/png']);
});

test('offers no further page after the twentieth', async () => {
  const {services} = await openScan();
  services.filePicker.selection = Array(20).fill({
    name: 'scan.png',
    bytes: PNG_BYTES,
  });

  await pressControl('Attach a file');

  expect(screen.getByText(/^A record holds up to 20 pages/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add page'})).toBeNull();
});

test('turns the torch on', async () => {
  await openScan();

  await pressControl('Light', 'switch');

  expect(screen.getByTestId('camera-torch-on')).toBeOnTheScreen();
});

test('says when a capture fails', async () => {
  const {services} = await openScan();
  services.camera.capturePhoto = () => Promise.reject(new Error('interrupted'));

  await pressControl('Take the photo');

  expect(
    screen.getByText('The photo was not taken. Try again.'),
  ).toBeOnTheScreen();
});

test('asks before closing with an unsaved photo', async () => {
  await openScan();
  await pressControl('Take the photo');

  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
