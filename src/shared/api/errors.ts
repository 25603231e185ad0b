import type {ErrorCode, Schemas} from './types';

export const OK_STATUS = 200;
export const UNAUTHORIZED_STATUS = 401;

/** The server answered with an error status. `code` is null when a proxy answered for it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | null,
  ) {
    super(`API request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
  }
}

/** No response arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  constructor() {
    super('API request received no response');
    this.name = 'NetworkError';
  }
}

type ApiResult<Data> = {
  data?: Data;
  error?: Schemas['ErrorBody'];
  response: Response;
};

export const throwOnError = ({error, response}: ApiResult<unknown>): void => {
  if (!response.ok) {
    throw new ApiError(response.status, error?.code ?? null);
  }
};

export const getResponseData = <Data>(result: ApiResult<Data>): Data => {
  throwOnError(result);
  if (result.data === undefined) {
    throw new ApiError(result.response.status, null);
  }
  return result.data;
};
