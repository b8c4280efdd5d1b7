import { errorBodySchema, type ParsedRouteInput, type Route, type RouteResponse } from '@forum/core/http/route';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { authorizeRequest, type Callers } from '../accounts/authentication';
import type { ServerContext } from '../server-context';

type RouteCall<R extends Route> = ParsedRouteInput<R> & {
  caller: Callers[R['access']];
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface RouteHandler {
  route: Route;
  register: (app: FastifyInstance, context: ServerContext) => void;
}

function buildSchema({ summary, access, params, query, body, response }: Route): FastifySchema {
  return {
    summary,
    description: `Access level: ${access}.`,
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), '4xx': errorBodySchema },
  };
}

/** Implements a route declared in `core`. `route.access` is enforced before the request's body is read. */
export function defineRouteHandler<R extends Route>(
  route: R,
  handle: (context: ServerContext, call: RouteCall<R>) => Promise<RouteResponse<R>>,
): RouteHandler {
  return {
    route,
    register(app, context) {
      const callers = new WeakMap<FastifyRequest, unknown>();
      app.route({
        method: route.method,
        url: route.path,
        bodyLimit: route.maxBodyBytes,
        schema: buildSchema(route),
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          callers.set(request, await authorizeRequest(context, route.access, request.headers.authorization));
        },
        handler(request, reply) {
          const { params, query, body } = request;
          const call: unknown = { params, query, body, caller: callers.get(request), request, reply };
          return handle(context, call as RouteCall<R>);
        },
      });
    },
  };
}
