import {nativeFilePicker} from './nativeFilePicker';

const mockPick = jest.fn();

jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: async () => [{status: 'error', copyError: 'offline'}],
  pick: () => mockPick(),
  types: {},
}));

test('returns no documents when the user cancels', async () => {
  mockPick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await nativeFilePicker.pickDocuments()).toEqual([]);
});

test('keeps the name of a document that could not be copied', async () => {
  mockPick.mockResolvedValue([{uri: 'content://drive/1', name: 'scan.pdf'}]);

  expect(await nativeFilePicker.pickDocuments()).toEqual([
    {name: 'scan.pdf', temporaryUri: null},
  ]);
});
