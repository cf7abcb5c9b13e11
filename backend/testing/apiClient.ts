import type { PullReply, PushReply } from '@multistop/core/sync';
import type { SyncServer } from '../../core/testing/sync/phone';
import type { BackendProcess } from './backendProcess';

export type Callable = Pick<BackendProcess, 'call'>;

/** Calls the backend, and throws unless it answers 200. */
export async function ask<Reply>(backend: Callable, token: string, path: string, body?: object) {
  const reply = await backend.call<Reply>(path, token, body);
  if (reply.status !== 200) throw new Error(`${path.split('?')[0]} answered ${reply.status}`);
  return reply.body;
}

/** A signed-in driver's way to `/sync`, for the core's `exchangeChanges`. */
export const syncServerOf = (backend: Callable, token: string): SyncServer => ({
  pull: (since) => ask<PullReply>(backend, token, since ? `/sync?since=${since}` : '/sync'),
  push: (request) => ask<PushReply>(backend, token, '/sync', request),
});
