import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { YupTypeProvider } from 'fastify-type-provider-yup';
import type { Context } from '../context';

/** Fastify, with a request's parts typed by their yup schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  YupTypeProvider
>;

/** One feature's routes. Each gets a scope of its own, so its hooks reach no other feature. */
export type Routes = (app: App, context: Context) => void | Promise<void>;

/** For a route's schema: tells OpenAPI that it needs a bearer token. */
export const SIGNED_IN = [{ bearer: [] }];
