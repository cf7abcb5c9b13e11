import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import { chatMessageSchema, codeRequestSchema, verifyRequestSchema } from '@multistop/core/model';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { CodeDesk } from '../auth/codeDesk';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import type { Markup } from '../http/html';
import { HttpError } from '../http/httpError';
import { createAgentPass, type PassSettings } from './agentPass';
import { codePage, emailPage, noticePage, threadListPage, threadPage } from './pages';
import { findThread, listThreads, messagesOf, postReply } from './threads';

/** A driver's bearer token means nothing here; the console has its own guard. */
const config = { public: true };

const pageQuery = z.object({ page: z.coerce.number().int().min(1).max(1e6).default(1) });
const threadParams = z.object({ userId: z.uuid() });
const signInForm = codeRequestSchema.extend({ code: z.string() });
const replyForm = z.object({ id: z.uuid(), body: z.string() });

const show = (reply: FastifyReply, { text }: Markup) =>
  reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(text);

type Parts = PassSettings & { db: Database; codes: CodeDesk };

/** The agents' web page: plain forms, with no script. */
export const supportConsole: FeaturePlugin<Parts> = async (app, { db, codes, ...settings }) => {
  const { agents } = settings;
  const pass = createAgentPass(settings);
  await app.register(cookie);
  await app.register(formBody);

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const isBrowser = request.headers.accept?.includes('text/html');
    if (!isBrowser || !(error instanceof HttpError || error.validation)) throw error;
    const { status, message } =
      error instanceof HttpError ? error : { status: 400, message: 'Check what you typed.' };
    return show(reply.status(status), noticePage(message));
  });

  app.addHook('preValidation', async ({ method, headers }) => {
    if (agents.length === 0) {
      throw new HttpError(404, 'not_found', 'The console is closed: SUPPORT_AGENTS names nobody.');
    }
    // The cookie's SameSite still admits other ports and sibling hosts.
    if (method === 'POST' && (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin') {
      throw new HttpError(403, 'forbidden', "Use the console's own forms.");
    }
  });

  async function openThread(request: FastifyRequest, userId: string) {
    if (!(await pass.isHeldBy(request))) {
      throw new HttpError(401, 'unauthorized', 'Sign in to the console first.');
    }
    const thread = await findThread(db, userId);
    if (!thread) throw new HttpError(404, 'not_found', 'There is no such thread.');
    return thread;
  }

  app.get('/support', { config, schema: { querystring: pageQuery } }, async (request, reply) => {
    if (!(await pass.isHeldBy(request))) return show(reply, emailPage());
    const { page } = request.query;
    return show(reply, threadListPage(await listThreads(db, page), page));
  });

  app.post(
    '/support/code',
    { config, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      if (agents.includes(email)) await codes.send('agent', email);
      return show(reply, codePage(email));
    },
  );

  app.post('/support/sign-in', { config, schema: { body: signInForm } }, async (request, reply) => {
    const { email } = request.body;
    const refuse = () =>
      show(reply.status(401), codePage(email, 'That code is not right, or no longer works.'));
    const code = verifyRequestSchema.safeParse(request.body).data?.code;
    if (!code || !agents.includes(email)) return refuse();
    try {
      await codes.redeem('agent', email, code);
    } catch (error) {
      if (error instanceof HttpError) return refuse();
      throw error;
    }
    await pass.grant(reply, email);
    return reply.redirect('/support', 303);
  });

  app.post('/support/sign-out', { config }, (_request, reply) =>
    pass.revoke(reply).redirect('/support', 303),
  );

  app.get(
    '/support/threads/:userId',
    { config, schema: { params: threadParams, querystring: pageQuery } },
    async (request, reply) => {
      const thread = await openThread(request, request.params.userId);
      const { page } = request.query;
      return show(reply, threadPage(thread, await messagesOf(db, thread.userId, page), page));
    },
  );

  app.post(
    '/support/threads/:userId',
    { config, schema: { params: threadParams, body: replyForm } },
    async (request, reply) => {
      const thread = await openThread(request, request.params.userId);
      const typed = request.body.body.replaceAll('\r\n', '\n');
      const { data: body, error } = chatMessageSchema.shape.body.safeParse(typed);
      if (!body) {
        const unsent = { body: typed, problem: error?.issues[0]?.message };
        const messages = await messagesOf(db, thread.userId, 1);
        return show(reply.status(400), threadPage(thread, messages, 1, unsent));
      }
      await postReply(db, thread.userId, request.body.id, body);
      return reply.redirect(`/support/threads/${thread.userId}#reply`, 303);
    },
  );
};
