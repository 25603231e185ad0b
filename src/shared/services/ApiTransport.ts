export interface ApiTransport {
  /** Has no trailing slash. */
  baseUrl: string;
  sendRequest(request: Request): Promise<Response>;
  openWebSocket(url: string): WebSocket;
}
