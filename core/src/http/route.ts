import * as z from '../zod';

/**
 * Who may call a route. Each level includes the ones after it.
 * - `'public'`: anyone.
 * - `'locked'`: a signed-in device, even one that has proved only the mailbox.
 * - `'user'`: a device that has proved the password or the account key.
 * - `'member'`: such a device, whose user is an active member of a forum.
 */
export type Access = 'public' | 'locked' | 'user' | 'member';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Starts with `/api/`. A `:name` segment is filled from `params`. */
  path: string;
  access: Access;
  /** One line for the OpenAPI document. */
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Omit `body` or `response` if it is empty or binary. */
  body?: z.ZodType;
  response?: z.ZodType;
  /** Overrides the server's default limit on the size of the request body. */
  maxBodyBytes?: number;
}

type RequestPart = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = { [Part in RequestPart & keyof R]: z.input<R[Part]> };
export type ParsedRouteInput<R extends Route> = { [Part in RequestPart & keyof R]: z.output<R[Part]> };
export type RouteResponse<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : unknown;

/** Declares an HTTP route once, for `client.api.call` and for the server's `defineRouteHandler`. */
export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export const errorBodySchema = z.object({
  /** Shown to the member. */
  message: z.string(),
  /** The form field that `message` belongs to. */
  field: z.string().optional(),
  accessEndReason: z.enum(['token-expired', 'device-revoked', 'membership-ended']).optional(),
});

export type ErrorBody = z.output<typeof errorBodySchema>;
