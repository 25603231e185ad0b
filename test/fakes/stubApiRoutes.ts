import type {FakeServices} from './createFakeServices';

/** Keyed by method and path, such as "GET /members". */
export type StubbedRoutes = Record<string, {status?: number; body?: unknown}>;

/** Answers the listed routes. Any other request fails as if there were no connection. */
export const stubApiRoutes = (
  services: FakeServices,
  routes: StubbedRoutes,
) => {
  services.apiTransport.sendRequest = async request => {
    const routeKey = `${request.method} ${new URL(request.url).pathname}`;
    const response = routes[routeKey];
    if (!response) {
      throw new Error(`route=${routeKey} is not stubbed`);
    }
    return new Response(JSON.stringify(response.body), {
      status: response.status,
    });
  };
};
