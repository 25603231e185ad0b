import type {
  ApiSocket,
  ApiTransport,
} from '../../src/shared/services/ApiTransport';

type SocketListener = (event: {code?: number}) => void;

class FakeApiSocket implements ApiSocket {
  readonly sentMessages: string[] = [];
  isClosed = false;
  private readonly listeners = new Map<string, SocketListener>();

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentMessages.push(data);
  }

  close(code = 1000) {
    this.isClosed = true;
    this.listeners.get('close')?.({code});
  }

  addEventListener(type: string, listener: SocketListener) {
    this.listeners.set(type, listener);
  }

  emitEvent(type: 'open' | 'message') {
    this.listeners.get(type)?.({});
  }
}

type RequestHandler = (request: Request) => Response | Promise<Response>;

export const createJsonResponse = (body: unknown, status = 200) =>
  new Response(JSON.stringify(body), {status});

/** A route is written as "GET /members". One that has no handler gets no response. */
export class FakeApiTransport implements ApiTransport {
  readonly baseUrl = 'https://api.invalid';
  readonly handlers: Record<string, RequestHandler> = {};
  readonly requestedRoutes: string[] = [];
  readonly sockets: FakeApiSocket[] = [];

  setResponse(route: string, body: unknown, status?: number) {
    this.handlers[route] = () => createJsonResponse(body, status);
  }

  /** Runs `action` once, between the next request for `route` and its response. */
  interceptOnce(route: string, action: () => unknown) {
    const handler = this.getHandler(route);
    this.handlers[route] = async request => {
      this.handlers[route] = handler;
      await action();
      return handler(request);
    };
  }

  countRequests(route: string) {
    return this.requestedRoutes.filter(requested => requested === route).length;
  }

  async sendRequest(request: Request) {
    const [path] = request.url.slice(this.baseUrl.length).split('?');
    const route = `${request.method} ${path}`;
    this.requestedRoutes.push(route);
    return this.getHandler(route)(request);
  }

  openWebSocket(url: string) {
    const socket = new FakeApiSocket(url);
    this.sockets.push(socket);
    return socket;
  }

  private getHandler(route: string): RequestHandler {
    return (
      this.handlers[route] ??
      (() => Promise.reject(new Error(`route=${route} has no handler`)))
    );
  }
}
