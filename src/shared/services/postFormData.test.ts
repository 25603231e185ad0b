import {NetworkError} from '../api/errors';
import {postFormData} from './postFormData';

jest.useFakeTimers();

const startUpload = () => {
  const request = {
    status: 0,
    upload: {onprogress: jest.fn()},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    onload: jest.fn(),
    onabort: jest.fn(),
    abort() {
      this.onabort();
    },
  };
  Object.assign(globalThis, {XMLHttpRequest: jest.fn(() => request)});
  const outcome = postFormData(
    {url: 'https://api.invalid/', accessToken: 'token'},
    new FormData(),
  ).catch(error => error);
  return {request, outcome};
};

test('rejects after 60 seconds without progress', async () => {
  const {outcome} = startUpload();

  jest.advanceTimersByTime(60_000);

  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('completes a slow upload that keeps making progress', async () => {
  const {request, outcome} = startUpload();

  for (const loaded of [1, 2, 3]) {
    jest.advanceTimersByTime(59_000);
    request.upload.onprogress({loaded, total: 3});
  }
  request.status = 200;
  request.onload();

  expect(await outcome).toEqual({status: 200});
});
