import type { FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const COOKIE = 'support_agent';
const AUDIENCE = 'support console';
const LIFETIME_SECONDS = 12 * 3600;

export interface PassSettings {
  secret: string;
  agents: string[];
  /** The console is served over HTTPS. */
  secure: boolean;
}

/** An agent's sign-in: a signed cookie, good only while the address stays in the configuration. */
export function createAgentPass({ secret, agents, secure }: PassSettings) {
  const key = new TextEncoder().encode(secret);
  const options = { path: '/support', httpOnly: true, sameSite: 'strict', secure } as const;
  return {
    async grant(reply: FastifyReply, email: string) {
      const token = await new SignJWT({ email })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(AUDIENCE)
        .setExpirationTime(`${LIFETIME_SECONDS}s`)
        .sign(key);
      void reply.setCookie(COOKIE, token, { ...options, maxAge: LIFETIME_SECONDS });
    },

    isHeldBy: (request: FastifyRequest): Promise<boolean> =>
      jwtVerify<{ email: string }>(request.cookies[COOKIE] ?? '', key, { audience: AUDIENCE }).then(
        ({ payload }) => agents.includes(payload.email),
        () => false,
      ),

    revoke: (reply: FastifyReply) => reply.clearCookie(COOKIE, options),
  };
}
