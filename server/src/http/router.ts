import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { errorReplySchema, idSchema } from '@stockbed/domain';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';
import {
  requireRole,
  type Access,
  type Caller,
  type ServerEnv,
  type SupplierCaller,
} from './access';
import { failedCheck } from './errors';
import { limitBody, limitJson } from './limits';

export const createRouter = () =>
  new OpenAPIHono<ServerEnv>({
    defaultHook: (result) => {
      if (!result.success) throw failedCheck(result.error);
    },
  });

export type Router = ReturnType<typeof createRouter>;

export const idParams = z.object({ id: idSchema });

export const jsonBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: { 'application/json': { schema } },
});

export const jsonReply = <Schema extends z.ZodType>(schema: Schema, description: string) => ({
  description,
  content: { 'application/json': { schema } },
});

interface Definition extends Omit<RouteConfig, 'middleware' | 'hide'> {
  access: Access;
  /** 64 KB unless given. */
  maxBodyBytes?: number;
}

interface Admitted {
  public: object;
  supplier: { caller: SupplierCaller };
  admin: { caller: Caller };
  buyer: { caller: Caller };
}

/** The role is checked first, so a stranger's body is never read. */
function guard({ access, maxBodyBytes, request }: Definition): MiddlewareHandler {
  const limitSize = limitBody(maxBodyBytes);
  return async (c, next) => {
    if (access !== 'public') c.set('caller', await requireRole(c, access));
    if (!request?.body) return next();
    return limitSize(c, () => limitJson(c).then(next));
  };
}

/**
 * One definition gives a route's validation, types, role check, limits and OpenAPI entry, where
 * the role shows as `x-access`. Unless the route is public, its handler has `c.var.caller`.
 */
export function route<const Route extends Definition>(definition: Route) {
  const { access, maxBodyBytes, ...config } = definition;
  const middleware: MiddlewareHandler<{ Variables: Admitted[Route['access']] }> = guard(definition);
  // Typed as `object`, so that a handler is held to the replies that its own route names.
  const common: object = {
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    responses: {
      ...definition.responses,
      '4XX': jsonReply(errorReplySchema, 'The request was refused'),
    },
  };
  return { ...config, ...common, middleware };
}
