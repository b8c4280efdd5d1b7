import type { RouteHandler } from './http/route-handler';
import type { PeriodicJob } from './jobs/periodic-job';
import type { ServerServices } from './server-context';
import type { CommandEffect } from './sync/engine-types';

/** The server-only work of a feature. Tables and commands need none: they are in `core`'s registry. */
export interface ServerFeature {
  routes?: readonly RouteHandler[];
  createEffects?: (services: ServerServices) => readonly CommandEffect[];
  jobs?: readonly PeriodicJob[];
}
