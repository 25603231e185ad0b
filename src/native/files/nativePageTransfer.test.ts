import {downloadFile, unlink} from '@dr.pogodin/react-native-fs';
import {NetworkError} from '../../shared/api/errors';
import {nativePageTransfer} from './nativePageTransfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: async () => true,
  unlink: jest.fn(),
}));

const REQUEST = {url: 'https://api.invalid/pages/key', accessToken: 'token'};

beforeEach(() => jest.clearAllMocks());

test('returns no file for an error status', async () => {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({jobId: 1, statusCode: 401, bytesWritten: 0}),
  });

  expect(await nativePageTransfer.downloadFile(REQUEST)).toEqual({
    status: 401,
    temporaryUri: null,
  });
});

test('rejects when iOS reports a resumable download and never settles it', async () => {
  jest.mocked(downloadFile).mockImplementation(({resumable}) => {
    resumable?.({jobId: 1});
    return {jobId: 1, promise: new Promise(() => {})};
  });

  await expect(nativePageTransfer.downloadFile(REQUEST)).rejects.toThrow(
    NetworkError,
  );
});

test('deletes the partial file of a failed download', async () => {
  jest
    .mocked(downloadFile)
    .mockReturnValue({jobId: 1, promise: Promise.reject(new Error('timeout'))});

  await expect(nativePageTransfer.downloadFile(REQUEST)).rejects.toThrow();

  expect(unlink).toHaveBeenCalledWith(expect.stringMatching(/^\/cache\//));
});
