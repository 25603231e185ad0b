import {debounce} from 'es-toolkit';
import {NetworkError} from '../api/errors';
import {TRANSFER_IDLE_TIMEOUT_MS, type TransferRequest} from './fileServices';

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export const postFormData = (
  {url, accessToken, onProgress}: TransferRequest,
  formData: FormData,
): Promise<{status: number}> =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortWhenIdle = debounce(
      () => request.abort(),
      TRANSFER_IDLE_TIMEOUT_MS,
    );
    const rejectRequest = () => reject(new NetworkError());

    request.upload.onprogress = ({loaded, total}) => {
      abortWhenIdle();
      onProgress?.(loaded / total);
    };
    request.onload = () => resolve({status: request.status});
    request.onerror = rejectRequest;
    request.onabort = rejectRequest;
    request.ontimeout = rejectRequest;
    request.onloadend = () => abortWhenIdle.cancel();

    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
    abortWhenIdle();
    request.send(formData);
  });
