import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@multistop/core/model';
import { html, Markup, wholePage } from '../http/html';
import { MESSAGES_PER_PAGE, THREADS_PER_PAGE, type Thread } from './threads';

const STYLE = new Markup(`<style>
  body { margin: 0; background: #F8FAFC; color: #1E293B; font: 15px/1.45 system-ui, sans-serif; }
  main { max-width: 680px; margin: auto; padding: 16px; overflow-wrap: anywhere; }
  h1 { font-size: 20px; }
  nav { display: flex; justify-content: space-between; align-items: center; }
  a { display: inline-block; padding: 12px 0; color: #0F766E; font-weight: 700; }
  ul { padding: 0; list-style: none; }
  li { margin: 8px 0; padding: 12px 16px; border: 1px solid #E2E8F0; border-radius: 16px; background: #FFF; }
  li a, small, label { display: block; }
  li p { margin: 0; white-space: pre-wrap; }
  li.agent { margin-left: 48px; background: #CCFBF1; }
  small { color: #475569; }
  strong { color: #C2410C; }
  label { font-weight: 600; }
  input, textarea { box-sizing: border-box; width: 100%; margin: 6px 0 12px; padding: 12px; border: 1px solid #64748B; border-radius: 10px; font: inherit; }
  button { min-height: 44px; padding: 0 16px; border: 0; border-radius: 10px; background: #0F766E; color: #FFF; font: inherit; font-weight: 700; }
  nav button { background: none; color: #0F766E; }
  [role='alert'] { padding: 12px; border-radius: 10px; background: #FEE2E2; color: #B91C1C; }
</style>`);

const NAVIGATION = html`<nav>
  <a href="/support">All threads</a>
  <form method="post" action="/support/sign-out"><button>Sign out</button></form>
</nav>`;

const when = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});
const showInstant = (instant: number) => `${when.format(instant)} UTC`;

const alertOf = (problem?: string) => problem && html`<p role="alert">${problem}</p>`;

const page = (content: Markup) => wholePage('Multistop support', STYLE, content);

export const noticePage = (notice: string) =>
  page(
    html`<h1>Support console</h1>
      ${alertOf(notice)} <a href="/support">Back to the console</a>`,
  );

export const emailPage = () =>
  page(
    html`<h1>Support console</h1>
      <form method="post" action="/support/code">
        <label>E-mail <input name="email" type="email" autocomplete="email" required /></label>
        <button>Send code</button>
      </form>`,
  );

export const codePage = (email: string, problem?: string) =>
  page(
    html`<h1>Support console</h1>
      <p>If ${email} belongs to an agent, a code is on its way.</p>
      ${alertOf(problem)}
      <form method="post" action="/support/sign-in">
        <input type="hidden" name="email" value="${email}" />
        <label>
          Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required />
        </label>
        <button>Sign in</button>
      </form>
      <a href="/support">Ask for a new code</a>`,
  );

const threadItem = ({ userId, email, lastMessageAt, awaitsReply }: Thread) =>
  html`<li>
    <a href="/support/threads/${userId}#reply">${email}</a>
    <small>
      ${awaitsReply ? html`<strong>Awaits a reply</strong>` : 'Answered'} ·
      ${showInstant(lastMessageAt)}
    </small>
  </li>`;

export function threadListPage(threads: Thread[], pageNumber: number) {
  const older = html`<a href="/support?page=${String(pageNumber + 1)}">More threads</a>`;
  return page(
    html`${NAVIGATION}
      <h1>Threads</h1>
      ${threads.length === 0 && html`<p>No threads here. Reload to check again.</p>`}
      <ul>
        ${threads.map(threadItem)}
      </ul>
      ${threads.length === THREADS_PER_PAGE && older}`,
  );
}

const messageItem = ({ body, fromAgent, sentAt }: ChatMessage) =>
  html`<li class="${fromAgent && 'agent'}">
    <small>${fromAgent ? 'Support' : 'Driver'} · ${showInstant(sentAt)}</small>
    <p>${body}</p>
  </li>`;

const earlierMessages = (userId: string, pageNumber: number) =>
  html`<a href="/support/threads/${userId}?page=${String(pageNumber + 1)}">Earlier messages</a>`;

export const threadPage = (
  { userId, email }: Thread,
  messages: ChatMessage[],
  pageNumber: number,
  unsent?: { body: string; problem?: string },
) =>
  page(
    html`${NAVIGATION}
      <h1>${email}</h1>
      ${messages.length === MESSAGES_PER_PAGE && earlierMessages(userId, pageNumber)}
      <ul>
        ${messages.map(messageItem)}
      </ul>
      <form id="reply" method="post" action="/support/threads/${userId}#reply">
        ${alertOf(unsent?.problem)}
        <input type="hidden" name="id" value="${randomUUID()}" />
        <label>Reply <textarea name="body" rows="4" required>${unsent?.body}</textarea></label>
        <button>Send reply</button>
      </form>`,
  );
