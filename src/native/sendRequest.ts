import {NetworkError} from '../shared/api/errors';

/**
 * Replaces `fetch`, which settles in a timer and therefore hangs while Android suspends timers in
 * the background. Both bodies are text, and the response has no headers.
 */
export const sendRequest = async (request: Request): Promise<Response> => {
  const body = await request.text();
  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  request.headers.forEach((value: string, name: string) =>
    xhr.setRequestHeader(name, value),
  );
  request.signal?.addEventListener('abort', () => xhr.abort());

  await new Promise((resolve, reject) => {
    const rejectRequest = () => reject(new NetworkError());
    xhr.onload = resolve;
    xhr.onerror = rejectRequest;
    xhr.onabort = rejectRequest;
    xhr.ontimeout = rejectRequest;
    // Android refuses an empty string as a body without a Content-Type.
    xhr.send(body || null);
  });
  return new Response(xhr.responseText, {status: xhr.status});
};
