import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in driver. Empty on a public route. */
    userId: string;
  }
  interface FastifyContextConfig {
    /** Opts a route out of the bearer guard. */
    public?: boolean;
  }
}

/** A feature's routes, given what they depend on, with zod schemas typing each request. */
export type FeaturePlugin<Dependencies extends object> = FastifyPluginAsyncZod<Dependencies>;
