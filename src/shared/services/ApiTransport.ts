/** The part of a WebSocket that the app uses. */
export interface ApiSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: () => void): void;
  addEventListener(
    type: 'close',
    listener: (event: {code?: number}) => void,
  ): void;
}

export interface ApiTransport {
  /** Has no trailing slash. */
  baseUrl: string;
  sendRequest(request: Request): Promise<Response>;
  openWebSocket(url: string): ApiSocket;
}
